import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../config/theme';
import IconButton from './IconButton';
import Input from './Input';

const TYPING_PAUSE_MS = 250;

/** Calls `onSearch` with the trimmed text once typing pauses. */
const SearchField = ({ onSearch, placeholder, initialText = '', ...props }) => {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const timer = useRef();
  useEffect(() => () => clearTimeout(timer.current), []);

  const change = (typed, delay = TYPING_PAUSE_MS) => {
    setText(typed);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => onSearch(typed.trim()), delay);
  };

  const label = placeholder ?? t('common.search');
  return (
    <Input
      role="searchbox"
      icon="search-outline"
      label={label}
      placeholder={label}
      value={text}
      onChangeText={typed => change(typed)}
      maxLength={100}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        text !== '' && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('common.clearSearch')}
            onPress={() => change('', 0)}
            style={styles.clear}
          />
        )
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({ clear: { marginEnd: -space.md } });

export default SearchField;
