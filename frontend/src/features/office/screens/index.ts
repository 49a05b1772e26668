export * from '@/features/editor/screens/EditorScreen';
export * from './CompaniesScreen';
export * from './CompanyScreen';
export * from './OfficeFrame';
export * from './PermitScreen';
export * from './PermitsScreen';
export * from './TripScreen';
export * from './TripsScreen';
