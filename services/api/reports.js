import { defineResource } from './defineResource';
import { shareDownload } from './shareDownload';

const REPORT_TYPES = ['tasks', 'containers', 'workforce', 'contract'];

const reports = Object.fromEntries(
  REPORT_TYPES.map(type => [
    type,
    defineResource({ type: `${type}_report`, path: `/reports/${type}` }),
  ]),
);

/** A report's rows, a page at a time. They are as of loading, not live. */
export const useReport = (type, { from, to }) =>
  reports[type].useList({ from, to });

/** Thunk: shares every row of a report as a CSV. */
export const shareReport = (type, { from, to }) =>
  shareDownload({
    url: reports[type].path,
    params: { from, to, format: 'csv' },
    fileName: `${type}-${from}-${to}.csv`,
    mimeType: 'text/csv',
  });
