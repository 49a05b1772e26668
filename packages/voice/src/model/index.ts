export { listen } from './listen';
export { rehearse } from './rehearse';
