export {planImport} from './importPlan';
export {
  buildLink,
  LINK_SCHEME,
  MAX_LINK_STUDENTS,
  pastedLinkInput,
  readLink,
  type SharedStudent,
} from './link';
