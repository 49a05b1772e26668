import { useTranslation } from 'react-i18next';
import { useTheme } from '@/theme';
import { CONDITION_LANGUAGES } from '../services/language';

export function LanguageSelect({
  value,
  onChange,
}: {
  value: string;
  onChange: (tag: string) => void;
}) {
  const { t, i18n } = useTranslation('editor');
  const { colors, font, radius, size, space } = useTheme();
  const names = new Intl.DisplayNames(i18n.language, { type: 'language' });
  const style = {
    height: size.touch,
    padding: space.sm,
    borderRadius: radius.control,
    borderColor: colors.outline,
    background: colors.card,
    color: colors.ink,
    font: `14px ${font.regular}`,
  };
  return (
    <select
      aria-label={t('condition.language')}
      value={value}
      onChange={({ target }) => onChange(target.value)}
      style={style}
    >
      {[...new Set([...CONDITION_LANGUAGES, value])].map((tag) => (
        <option key={tag} value={tag}>
          {names.of(tag)}
        </option>
      ))}
    </select>
  );
}
