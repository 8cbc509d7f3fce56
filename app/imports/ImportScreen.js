import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { previewFile } from '../../services/api/imports';
import { useSession } from '../../services/session';
import ContainerColumnsStep from './ContainerColumnsStep';
import FileStep from './FileStep';
import PreviewStep from './PreviewStep';
import ZoneNameStep from './ZoneNameStep';

/** Pick a file, confirm its columns, check the preview, import. Takes `{kind?}`. */
const ImportScreen = ({ route }) => {
  const dispatch = useDispatch();
  const { user } = useSession();
  const kinds = user.role === 'admin' ? ['containers', 'zones'] : ['zones'];
  const [kind, setKind] = useState(
    kinds.find(each => each === route.params?.kind) ?? kinds[0],
  );
  // The file and its outline; then also the form's `values` and their `choices`.
  const [upload, setUpload] = useState(null);
  const [preview, setPreview] = useState(null);

  const restart = () => {
    setUpload(null);
    setPreview(null);
  };

  if (!upload) {
    return (
      <FileStep kinds={kinds} kind={kind} onKind={setKind} onRead={setUpload} />
    );
  }
  if (preview) {
    return (
      <PreviewStep
        kind={kind}
        upload={upload}
        preview={preview}
        onBack={() => setPreview(null)}
        onRestart={restart}
      />
    );
  }

  const showPreview = async (values, choices) => {
    const outcome = await dispatch(previewFile(kind, upload.file, choices));
    setUpload({ ...upload, values, choices });
    setPreview(outcome);
  };
  const Step = kind === 'zones' ? ZoneNameStep : ContainerColumnsStep;
  return <Step upload={upload} onConfirm={showPreview} onRestart={restart} />;
};

export default ImportScreen;
