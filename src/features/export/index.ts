export {default as ExportButtons} from './export-buttons';
export {exportSaga} from './saga';
