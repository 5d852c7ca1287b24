import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, layout, typography } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchBox({ placeholder, value, onChange }: Props): ReactElement {
  return (
    <View style={styles.box}>
      <Icon name="search-outline" color={colors.secondary} />
      <TextInput
        aria-label="Search"
        placeholder={placeholder}
        placeholderTextColor={colors.secondary}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        value={value}
        onChangeText={onChange}
      />
      {value !== '' && (
        <IconButton
          label="Clear search"
          icon="close-circle"
          color={colors.secondary}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { ...layout.input, ...layout.row, paddingRight: 4, backgroundColor: colors.card },
  input: { ...typography.body, flex: 1, minWidth: 0, alignSelf: 'stretch', color: colors.text },
});
