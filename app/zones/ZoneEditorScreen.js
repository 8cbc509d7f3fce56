import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { polygonContains } from '../../domain/geometry';
import { zoneInput } from '../../domain/schemas/places';
import teams from '../../services/api/teams';
import zones from '../../services/api/zones';
import {
  FormFooter,
  PickerField,
  Row,
  Screen,
  showToast,
  TextField,
  useRecordForm,
} from '../components';
import { editedFields } from '../records/edits';
import WhenLoaded from '../records/WhenLoaded';
import OutlineField from './OutlineField';
import { cornersOf, ringOf } from './outlineShapes';

const ZoneForm = ({ title, zone, navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [opened] = useState(zone);
  const [outline = [], ...holes] = opened?.polygon.coordinates ?? [];
  // An imported zone keeps the holes that its new outline still surrounds.
  const holesFor = corners =>
    holes.filter(([[lng, lat]]) =>
      polygonContains({ coordinates: [ringOf(corners)] }, { lat, lng }),
    );

  const form = useRecordForm({
    schema: zoneInput,
    defaults: {
      name: zone?.name ?? '',
      teamIds: zone?.teamIds ?? [],
      polygon: cornersOf(outline),
    },
    toInput: ({ polygon: corners, ...values }) => ({
      ...values,
      polygon: {
        type: 'Polygon',
        coordinates: [ringOf(corners), ...holesFor(corners)],
      },
    }),
    onSubmit: async body => {
      await dispatch(
        zone
          ? zones.update(zone.id, editedFields(body, opened))
          : zones.create(body),
      );
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });
  const { control } = form;

  return (
    <Screen
      wide
      scroll={false}
      title={title}
      actions={[
        !zone && {
          icon: 'cloud-upload-outline',
          label: t('imports.importZones'),
          onPress: () => navigation.replace('Import', { kind: 'zones' }),
        },
      ]}
      footer={
        <>
          <Row align="flex-start">
            <TextField
              fill
              control={control}
              name="name"
              label={t('zones.name')}
            />
            <PickerField
              fill
              multiple
              control={control}
              name="teamIds"
              label={t('zones.teams')}
              resource={teams}
            />
          </Row>
          <FormFooter form={form} />
        </>
      }
    >
      <OutlineField control={control} zone={zone} holesFor={holesFor} />
    </Screen>
  );
};

const ZoneEditorScreen = ({ route: { params }, navigation }) => {
  const { t } = useTranslation();
  const query = zones.useOne(params?.id);
  const title = t(params?.id ? 'zones.edit' : 'zones.draw');
  return (
    <WhenLoaded title={title} queries={[Boolean(params?.id) && query]}>
      {zone => <ZoneForm title={title} zone={zone} navigation={navigation} />}
    </WhenLoaded>
  );
};

export default ZoneEditorScreen;
