import { useQuery } from '@tanstack/react-query';
import { mapInfoQuery } from '../api/map.api';

export const useMapInfo = (enabled: boolean) => useQuery({ ...mapInfoQuery, enabled });
