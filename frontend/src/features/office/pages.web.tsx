import { Redirect } from 'expo-router';
import { lazy } from 'react';

/** One chunk for all pages: what two chunks share would be loaded with the sign-in page. */
function page(name: keyof typeof import('./screens')) {
  const Screen = lazy(async () => ({ default: (await import('./screens'))[name] }));
  // The router loads a route lazily too, and React refuses a lazy component that yields another.
  return function OfficePage() {
    return <Screen />;
  };
}

export const OfficeStart = () => <Redirect href="/office/permits" />;
export const OfficeLayout = page('OfficeFrame');
export const PermitsPage = page('PermitsScreen');
export const PermitPage = page('PermitScreen');
export const TripsPage = page('TripsScreen');
export const TripPage = page('TripScreen');
export const CompanyPage = page('CompanyScreen');
export const CompaniesPage = page('CompaniesScreen');
export const EditorPage = page('EditorScreen');
