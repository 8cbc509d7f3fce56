import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { shareStatement } from '../../services/api/contractFigures';
import { printPage } from '../../services/device/files';
import { useSession } from '../../services/session';
import { Button, Row, useAction } from '../components';
import createFormat from '../i18n/createFormat';
import statementPage from './statementPage';

const StatementExports = ({ contract, month, statement }) => {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const { settings } = useSession();
  const sharing = useAction();
  const printing = useAction();
  const name = `statement-${contract.number}-${month}`;

  const languageOf = code => {
    const words = i18n.getFixedT(code);
    const format = createFormat(words, settings.timeZone);
    return { code, dir: i18n.dir(code), t: words, format };
  };
  const print = () =>
    printPage({
      fileName: `${name}.html`,
      html: statementPage({
        statement,
        contract,
        organisationName: settings.name,
        now: Date.now(),
        languages: [...new Set([i18n.language, 'ar', 'en'])].map(languageOf),
      }),
    });
  const share = () =>
    dispatch(shareStatement(contract.id, month, `${name}.csv`));

  return (
    <Row>
      <Button
        fill
        icon="print-outline"
        title={t('contractFigures.print')}
        loading={printing.busy}
        onPress={() => printing.run(print)}
      />
      <Button
        fill
        writes
        variant="secondary"
        icon="download-outline"
        title={t('contractFigures.exportCsv')}
        loading={sharing.busy}
        onPress={() => sharing.run(share)}
      />
    </Row>
  );
};

export default StatementExports;
