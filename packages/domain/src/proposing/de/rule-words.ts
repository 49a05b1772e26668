import { anyOf } from '../patterns';
import type { RuleWords } from '../vocabulary';

const LANE = '(?:fahr)?(?:streifens?|spur)\\b';
const lane = (side: string) =>
  new RegExp(`(?<!vom |von der )\\b${side}e[nrm]? (?:${LANE}|fs\\b|(?:zu )?(?:be)?nutzen)`);

export const ruleWords: RuleWords = {
  abbreviation:
    /max|min|mind|höchst|ca|bzw|ggf|nr|tel|std|str|abs|gem|zul|einschl|inkl|zw|li|re|v|z|b|u|mo|di|mi|do|fr|sa|so|pol|ziff/,
  and: /und(?! (?:nach|voraus)(?:folg|fahr)end)|oder|sowie|bzw\.?|noch|u\./,
  article: /das|ein|kein|nicht|zu|jegliches|starkes|scharfes|abruptes/,
  newClause:
    /aber|wobei|sondern|jedoch|danach|dann|wenn|falls|sofern|solange|damit|bis(?= kein| nicht| d(?:er|ie|as) )/,
  continuation: /ist|sind|auch|im|in|am|an|auf|unter/,
  bansWhatFollows:
    /(?:es ist|ist es)(?: \w+)? (?:verboten|untersagt|nicht (?:gestattet|erlaubt|zulässig))|(?:verboten|untersagt) (?:ist|sind)/,
  inTheEvent: anyOf(
    /\bbei (?:einem |einer )?(?:stau|nässe|nebel|regen|glätte|schnee|verspätung|unfall|unfäll|panne|störung|bedarf|schäden|abweichung|verzögerung|gegenverkehr)/,
    /\bim (?:\w+)?fall(?:e)?\b(?<!nur im notfall)|\b(?:wenn|falls|sofern|ggf|gegebenenfalls|erforderlichenfalls)\b/,
  ),
  waived: anyOf(
    /\b(?:nicht|kein\w*(?: [\w-]+){1,2}) (?:mehr )?(?:erforderlich|notwendig|nötig|vorgeschrieben|vorgesehen)/,
    /\b(?:entfällt|entfallen|aufgehoben|verzichtet|entbehrlich|endet|gilt nicht)\b|^ende de[rs]\b|verkehr (?:darf |ist )?nicht an(?:ge|zu)?halten/,
    /\b(?:muss|braucht)\b.{0,40} nicht\b(?! mehr als| über| unter)/,
    /\b(?:anhalten|halten|überholen) (?:ist )?(?:erlaubt|gestattet|zulässig|möglich)/,
  ),
  not: /\b(?:nicht|kein\w*|weder|nie|niemals|verboten|untersagt|unzulässig|gesperrt|zu (?:ver)?meiden|(?:ver)?meiden|(?:zu )?unterlassen|(?:zu )?unterbleiben|auszuschließen|ausgeschlossen|freizuhalten|freihalten|nur im notfall)\b/,
  without: /ohne/,
  idiom:
    /\bnicht (?:mehr|schneller|höher|weniger|langsamer) als|\bnicht (?:zu )?(?:über|unter)schr\w+|\bnicht (?:zu )?verlassen|\bnicht (?:über|unter)(?= \d)/,

  acts: {
    stop: anyOf(
      /\b(?:anhalten|anzuhalten|angehalten|stoppen|gestoppt|stopp(?!-)|halt|zwischenhalt|stehen ?(?:zu )?bleiben|zum (?:stehen|stillstand))\b/,
      /(?<!(?:abstand|rechts|links|mittig|mitte|frei|spur|streifen|geschwindigkeit|km\/h|bereit|kontakt|verbindung|sich)\b.{0,60})\b(?:halten|gehalten)\b/,
    ),
    brake: /\b(?:(?:ab|abzu)?bremsen|(?:ab)?gebremst|brems(?:ung|vorg|manöver)\w*)\b/,
    changeGear: /\b(?:schalten|geschaltet|schaltvorg\w+|gangwechsel\w*)\b/,
    overtake: /\b(?:überholen|überholt|überhol(?:vorg|manöver)\w+)\b/,
  },
  otherAct:
    /\b(?:parken|geparkt|beschleunig\w+|anfahren|angefahren|rangieren|wenden|weiter(?:zu|ge)?fahr\w+|auf(?:zu|ge)?fahren)\b/,
  bans: {
    stop: /\b(?:an)?halte?(?:verbot|- (?:und|u\.) \w+verbot)/,
    brake: /\bbrems(?:verbot|- (?:und|u\.) \w+verbot)/,
    changeGear: /\bschaltverbot/,
    overtake: /überholverbot/,
  },
  stopSpokenOf: /\b(?:das|ein|jedes|zum|beim) (?:an)?halten\b|halten\b.{0,60}\b(?:ist|sind|wird)\b/,
  wait: /\b(?:ab|abzu)?warten\b/,

  speedUnit: /km ?\/ ?(?:h|std|stunde)|kmh|stundenkilometer\w*|(?:km|kilometer) pro stunde/,
  speedLead:
    /tempo(?:limit)?|v ?max\.?|(?:höchst)?geschwindigkeit(?::? (?:max\.?|maximal|höchstens))?/,
  walkingPace: /schritt-?(?:geschw|tempo)|\bim schritt\b/,
  otherSpeed:
    /mindestgeschw|\b(?:seiten)?wind(?:e?s?\b|geschw|stärke|böe)|\bböen|bauartbedingt|km\/h.{0,30} nicht (?:zu )?unterschr/,
  notALimit: /mindestens|mind\.?|min\.?|wenigstens|nicht (?:unter|langsamer als|weniger als)/,

  noOtherTraffic: anyOf(
    /\b(?:ausschluss|sperrung|anhalten) (?:de[sr]|von|jeglichen) (?:\w+ ){0,3}(?:\w*verkehrs?|gegenrichtung|gegenfahrbahn)\b/,
    /\b(?:ohne|kein\w*) (?:(?:ander|weiter|sonstig|übrig|gleichzeitig)\w+ (?:\w*verkehr|fahrzeuge?|lkw)|(?:gegen|begegnungs)verkehr)\b/,
    /verkehr (?:ist |muss |wird )?(?:(?!nicht)\w+ ){0,5}(?:anhalten|anzuhalten|angehalten|stoppen|sperren|gesperrt|auszuschließen|ausschließen|zurückzuhalten)\b/,
    /\bfür (?:den |allen )?(?:\w+ ){0,2}\w*verkehr (?:\w+ )?(?:zu sperren|sperren|gesperrt)|\bbegegnungsverbot|\bbegegnungsverkehr (?:ist )?(?:verboten|unzulässig)/,
  ),
  alone:
    /\ballein(?:e|fahrt|gang|befahrung|überfahrt)?\b|\beinzel(?:fahrt|überfahrt|befahrung)\b|\beinzeln\b|\bals einziges fahrzeug/,
  lanes: {
    two: anyOf(
      new RegExp(`\\b(?:beiden?|beider|zwei|zweier|2) (?:\\w+ )?${LANE}`),
      /\b(?:beiden?|zwei|2) (?:fahr)?spuren|\bzweiten fahrstreifens? (?:mit|in anspruch)/,
    ),
    oncoming:
      /\bgegen(?:fahrbahn|spur|fahrstreifen)|\bim gegenverkehr\b|\bentgegen der fahrtrichtung/,
    shoulder: /\b(?:stand|seiten|pannen)(?:streifen|spur)/,
    right: anyOf(lane('recht'), /\brechts (?:zu )?(?:fahren|halten)|\bhauptfahrstreifen/),
    left: anyOf(lane('link'), /\blinks (?:zu )?(?:fahren|halten)|\büberhol(?:spur|fahrstreifen)/),
    middle: anyOf(lane('mittler'), /\bmittelspur/),
    centre:
      /\bmittig|\b(?:fahrbahn|brücken|bauwerks|straßen)-?(?:mitte|achse)|\bin (?:der )?mitte\b|\bzentrisch/,
  },
  police: anyOf(
    /\bpolizei-?(?:begleit|eskorte|absicherung|übernahme)|\bpol\. ?begleit|\bpolizeilich\w* (?:zu )?(?:begleit|absicher|abzusicher|maßnahm)/,
    /(?:begleit|übern[ae]hme|übergabe|sicherung)\w* (?:\w+ ){0,2}(?:durch|an|von) (?:die |der )?polizei/,
    /\bpolizei (?:\w+ ){0,3}(?:begleite|übernimmt|übernommen|abzusichern|erforderlich)|\b(?:auf|mit|ohne) (?:die |der )?polizei\b(?!.*abzustimmen)|\beintreffen der polizei/,
  ),
  escort: anyOf(
    /\bbf[ -]?[234]\b|\bprivat\w* ?begleit|(?<!polizei-|polizeiliche |polizeilicher |pol\. )\bbegleitung\b(?! (?:\w+ ){0,2}polizei)/,
    /\bbegleitfahrzeug\w* .{0,80}(?:erforderlich|sichern|einzusetzen|vorgeschrieben)|\b(?:mit|ohne) (?:einem )?begleitfahrzeug/,
  ),
  phone:
    /\b(?:anruf\w*|anzurufen|telefonisch|fernmündlich|tel\b|telefon(?:nummer)?\b|rufnummer|verständigen|benachrichtigen|kontaktieren)/,
  lowerLoad:
    /(?<!(?:geschwindigkeit|tempo|bordstein)\b.{0,40})\b(?:absenk(?:en|ung)|abzusenken|abgesenkt)|(?:höhe|ladung)\b.{0,30} (?:reduzieren|verringern|senken|ablassen)/,
  downTo: /auf/,
  gap: /\b(?:mindest|sicherheits|fahrzeug|lkw-)?abstand/,
  otherGap:
    /seitlich|\bzu[mr]? (?:\w+ )?(?:\w*rand|geländer|bord|\w*leitung|\w*planke|kappe|begleitfahrzeug)|abstand (?:von )?(?:höchstens|max)/,
  clearWidth:
    /\b(?:durchfahrts?|rest|fahrbahn|fahrstreifen|restfahrbahn|höchst)breite|\b(?:lichte|nutzbare|max\.?|maximale|zulässige) (?:breite|weite)|\bbreitenbe(?:schränk|grenz)ung|\bengstelle|\b(?:verengt|eingeengt|einengung)/,
  clearHeight:
    /\bdurchfahrts?höhe|\b(?:lichte|max\.?|maximale|zulässige) (?:fahrzeug|transport)?höhe|\bhöhenbe(?:schränk|grenz)ung/,
  show: /\b(?:(?:an|anzu|ange|ge)?zeig\w+|wvz|wechselverkehrszeichen|signalisier\w+)/,
  lorry: /\blkw|\blastkraftwagen/,
  signs: {
    noLorryOvertaking: /\b(?:(?:verkehrs)?zeichen|v?z\.?) ?277\b/,
    noOvertaking: /\b(?:(?:verkehrs)?zeichen|v?z\.?) ?276\b/,
    noEntry: /\b(?:(?:verkehrs)?zeichen|v?z\.?) ?250\b/,
    danger: /\b(?:(?:verkehrs)?zeichen|v?z\.?) ?101\b/,
  },
  categories: {
    bridge: /brücke(?!n?stra)|bauwerk|\bbw\b|(?:über|unter)führung|viadukt/,
    escort: /begleit|polizei/,
    lane: /fahrstreifen|spur\b/,
  },
};
