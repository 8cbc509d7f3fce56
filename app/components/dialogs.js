import i18next from '../i18n';

// Dialogs and toasts can be asked for from anywhere; `DialogHost` draws them.
let state = { dialogs: [], toast: null, hosts: [] };
const listeners = new Set();

export const dialogStore = {
  read: () => state,
  update: change => {
    state = { ...state, ...change(state) };
    listeners.forEach(listener => listener());
  },
  subscribe: listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

const present = content =>
  new Promise(resolve => {
    const dialog = {
      ...content,
      answer: value => {
        dialogStore.update(({ dialogs }) => ({
          dialogs: dialogs.filter(other => other !== dialog),
        }));
        resolve(value);
      },
    };
    dialogStore.update(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
  });

/**
 * Takes `{title, message?, confirmLabel?, cancelLabel?, danger?}`; resolves to a boolean.
 * `look: 'success'` suits good news that offers a next step.
 */
export const askToConfirm = question =>
  present({ ...question, kind: 'question' });

/** Resolves to whether what was typed may be thrown away. */
export const askToDiscard = () =>
  askToConfirm({
    title: i18next.t('common.discard.title'),
    message: i18next.t('common.discard.message'),
    confirmLabel: i18next.t('common.discard.confirm'),
    cancelLabel: i18next.t('common.discard.cancel'),
    danger: true,
  });

/** Takes `{ok?, title?, message?}`; resolves once it is dismissed. */
export const showResult = ({ ok = true, ...result }) =>
  present({ ...result, kind: ok ? 'success' : 'failure' });

export const showToast = (message, { ok = true } = {}) =>
  dialogStore.update(() => ({ toast: { message, ok } }));
