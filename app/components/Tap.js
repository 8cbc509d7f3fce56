import { Pressable, StyleSheet, View } from 'react-native';
import { useConnection } from '../../services/connection';

const Control = ({ label, role = 'button', disabled, style, ...props }) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    style={({ pressed }) => [
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...props}
  />
);

const WritingControl = ({ disabled, ...props }) => {
  const { online } = useConnection();
  return <Control disabled={disabled || !online} {...props} />;
};

/**
 * The base of everything tappable; a plain view without `onPress`.
 * `writes` disables it while the server is out of reach.
 */
const Tap = ({ writes, ...props }) => {
  if (!props.onPress) {
    return (
      <View style={props.style} testID={props.testID}>
        {props.children}
      </View>
    );
  }
  return writes ? <WritingControl {...props} /> : <Control {...props} />;
};

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});

export default Tap;
