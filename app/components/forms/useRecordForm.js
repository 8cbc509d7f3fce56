import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { validate } from '../../../domain/validation';
import errorText from '../../i18n/errorText';
import { askToDiscard } from '../dialogs';

const useLeaveGuard = (unsaved, mayLeave) => {
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data }) => {
    const leave = mayLeave.current || (await askToDiscard());
    if (leave) navigation.dispatch(data.action);
  });
};

/**
 * react-hook-form over a schema of `domain/schemas`. `toInput` reshapes the typed values
 * before the check, and `onSubmit(data, values)` gets what the schema made of them.
 * What `onSubmit` throws is shown, and what was typed stays. With `guard`, leaving asks first.
 * An `onSubmit` that gives `false` saved nothing, so the form still counts as changed.
 * Adds `submit`, `saving`, `failure` and `allowLeaving` to what `useForm` returns.
 */
const useRecordForm = ({
  schema,
  defaults,
  toInput = values => values,
  onSubmit,
  guard = true,
}) => {
  const { t } = useTranslation();
  const [failure, setFailure] = useState(null);
  const busy = useRef(false);
  const mayLeave = useRef(false);

  const resolver = values => {
    const { data, problems } = validate(schema, toInput(values));
    if (!problems) return { values: data, errors: {} };
    const errors = Object.entries(problems).map(([name, { key, params }]) => [
      name,
      { type: key, message: t(`messages.field.${key}`, params) },
    ]);
    return { values: {}, errors: Object.fromEntries(errors) };
  };

  const form = useForm({
    defaultValues: defaults,
    resolver,
    reValidateMode: 'onSubmit',
  });
  const { watch, clearErrors, formState } = form;
  useLeaveGuard(guard && formState.isDirty, mayLeave);

  useEffect(() => {
    const edits = watch((_, { name }) => {
      if (!name) return;
      clearErrors(name);
      setFailure(null);
    });
    return edits.unsubscribe;
  }, [watch, clearErrors]);

  const save = async data => {
    mayLeave.current = true;
    try {
      const values = form.getValues();
      const kept = (await onSubmit(data, values)) === false;
      if (!kept) form.reset(form.getValues());
    } catch (error) {
      for (const [name, message] of Object.entries(error.fields ?? {})) {
        form.setError(name, { type: 'server', message });
      }
      const beside = Object.values(error.fields ?? {}).includes(error.message);
      setFailure(beside ? t('messages.error.invalid') : errorText(error));
    } finally {
      mayLeave.current = false;
    }
  };

  const submit = async () => {
    if (busy.current) return;
    busy.current = true;
    setFailure(null);
    try {
      await form.handleSubmit(save, () =>
        setFailure(t('messages.error.invalid')),
      )();
    } finally {
      busy.current = false;
    }
  };

  const allowLeaving = () => {
    mayLeave.current = true;
  };

  return {
    ...form,
    submit,
    failure,
    allowLeaving,
    saving: formState.isSubmitting,
  };
};

export default useRecordForm;
