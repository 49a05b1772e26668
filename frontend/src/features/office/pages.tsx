import { Redirect } from 'expo-router';

/** In the phone app a dispatcher sees only the drivers' screens. */
const ToHome = () => <Redirect href="/" />;

export {
  ToHome as CompaniesPage,
  ToHome as CompanyPage,
  ToHome as EditorPage,
  ToHome as OfficeLayout,
  ToHome as OfficeStart,
  ToHome as PermitPage,
  ToHome as PermitsPage,
  ToHome as TripPage,
  ToHome as TripsPage,
};
