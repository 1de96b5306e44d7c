import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../Control/Card';
import { IconButton } from '../../../Control/IconButton';
import { PromptSheet } from '../../../Control/PromptSheet';
import { TextBox } from '../../../Control/TextBox';
import { getOptions } from '../../../Domain/Form/options';
import {
  createOption,
  parseOptionList,
  removeOption,
} from '../../../Domain/Template/editOptions';
import { moveItem } from '../../../Utils/collections';
import { ButtonPair } from '../../Shared/ButtonPair';
import { ErrorNotice } from '../Item/ErrorNotice';
import { ListHeading } from '../Item/ListHeading';
import { MoveButtons } from '../Item/MoveButtons';

/** Edits a choice's options, a checklist's items or a species field's strata. noun names one, as "Option". */
export const OptionListEditor = ({
  title,
  noun,
  options: storedOptions,
  error,
  onChange,
}) => {
  const options = getOptions({ options: storedOptions });
  const [isReordering, setIsReordering] = useState(false);
  const [isPasting, setIsPasting] = useState(false);
  const [addedValue, setAddedValue] = useState(null);

  const addOption = () => {
    const option = createOption('');
    setAddedValue(option.value);
    onChange([...options, option]);
  };

  const renderOption = (option, index) => (
    <View key={option.value} style={styles.row}>
      <TextBox
        label={`${noun} ${index + 1}`}
        placeholder={`${noun} ${index + 1}`}
        value={option.label}
        autoFocus={option.value === addedValue}
        style={styles.input}
        onChangeText={label =>
          onChange(
            options.map(other =>
              other === option ? { ...option, label } : other,
            ),
          )
        }
      />
      {isReordering ? (
        <MoveButtons
          label={option.label}
          index={index}
          count={options.length}
          onMove={newIndex => onChange(moveItem(options, index, newIndex))}
        />
      ) : (
        <IconButton
          icon="close"
          label={`Remove ${option.label || noun}`}
          onPress={() => onChange(removeOption(options, option))}
        />
      )}
    </View>
  );

  return (
    <>
      <ListHeading
        title={title}
        itemCount={options.length}
        isReordering={isReordering}
        onReorderingChange={setIsReordering}
      />
      <ErrorNotice message={error} />
      <Card style={styles.card}>
        {options.map(renderOption)}
        <ButtonPair
          secondary={{
            icon: 'plus',
            label: `Add ${noun.toLowerCase()}`,
            onPress: addOption,
          }}
          primary={{
            label: 'Paste a list',
            variant: 'text',
            onPress: () => setIsPasting(true),
          }}
        />
      </Card>
      {isPasting && (
        <PromptSheet
          multiline
          title="Paste a list"
          label={title}
          help="One on each line, as copied from a spreadsheet column."
          confirmLabel="Add to the list"
          onConfirm={text => onChange([...options, ...parseOptionList(text)])}
          onClose={() => setIsPasting(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  input: { flex: 1 },
});
