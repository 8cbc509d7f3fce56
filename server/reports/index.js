import { contractReport } from '../contractFigures/report.js';
import { containerReport } from './containerReport.js';
import { reportRoute } from './reportRoute.js';
import { taskReport } from './taskReport.js';
import { workforceReport } from './workforceReport.js';

export default {
  routes: [taskReport, containerReport, workforceReport, contractReport].map(
    reportRoute,
  ),
};
