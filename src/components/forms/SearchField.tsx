import { useId, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { CloseIcon, SearchIcon } from '../common/icons';
import { Surface } from '../common/Surface';
import { AppTextInput } from './AppTextInput';
import { FieldLabel } from './FieldLabel';

interface SearchFieldProps {
  label: string;
  /** Defaults to `label`. */
  placeholder?: string;
  query: string;
  onChange(query: string): void;
}

export function SearchField({
  label,
  placeholder = label,
  query,
  onChange,
}: SearchFieldProps): ReactElement {
  const { colors } = useTheme();
  const labelId = useId();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Surface style={[styles.pill, isFocused && { borderColor: colors.ascent }]}>
      <Icon icon={SearchIcon} />
      <FieldLabel id={labelId} text={label} isHidden />
      <AppTextInput
        labelId={labelId}
        label={label}
        placeholder={placeholder}
        value={query}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          label="Clear search"
          icon={CloseIcon}
          color="onSurfaceMuted"
          onPress={() => onChange('')}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.button,
    paddingLeft: SPACING.lg,
  },
  input: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.sm },
});
