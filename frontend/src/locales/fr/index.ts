import rules from '@otn/domain/locales/fr.json';
import speech from '@otn/voice/locales/fr.json';
import auth from './auth.json';
import browser from './browser.json';
import common from './common.json';
import conditions from './conditions.json';
import contacts from './contacts.json';
import documents from './documents.json';
import drive from './drive.json';
import errors from './errors.json';
import home from './home.json';
import map from './map.json';
import navigation from './navigation.json';
import offline from './offline.json';
import permit from './permit.json';
import settings from './settings.json';
import sharing from './sharing.json';
import times from './times.json';
import validation from './validation.json';
import vehicle from './vehicle.json';
import warnings from './warnings.json';

export default {
  auth,
  browser,
  common,
  conditions,
  contacts,
  documents,
  drive,
  errors,
  home,
  map,
  navigation,
  offline,
  permit,
  rules,
  settings,
  sharing,
  speech,
  times,
  validation,
  vehicle,
  warnings,
};
