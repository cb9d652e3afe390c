import { createContext, type ComponentPropsWithRef, type ComponentType } from 'react';
import { Text, TextInput, type TextProps } from 'react-native';

export interface TextComponents {
  Text: ComponentType<TextProps>;
  TextInput: ComponentType<ComponentPropsWithRef<typeof TextInput>>;
}

/** The components that apply the system's font scale. An entry point can provide its own. */
export const TextComponentsContext = createContext<TextComponents>({ Text, TextInput });
