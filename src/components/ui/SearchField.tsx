import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { sizes } from '@/theme/dimensions';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';
import type { ControlledInputProps } from './useSheetAwareInput';

interface SearchFieldProps extends ControlledInputProps {
  /** The accessibility label, and the placeholder unless `placeholder` is given. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...inputProps }: SearchFieldProps) {
  const clearButton = inputProps.value !== '' && (
    <IconButton
      icon={CircleX}
      label="Clear search"
      color="contentSecondary"
      size={sizes.iconRow}
      iconSize={sizes.iconSmall}
      onPress={() => inputProps.onChangeText('')}
    />
  );

  return (
    <View style={style}>
      <InputBox
        role="searchbox"
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...inputProps}
        textVariant="bodyMedium"
        leading={<Icon icon={Search} size={sizes.iconSmall} color="contentSecondary" />}
        trailing={clearButton}
      />
    </View>
  );
}
