export { useHostFailure as useServiceFailure } from './host/connection';
