import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../Control/AppText';
import { Button } from '../../Control/Button';
import { RowCard } from '../../Control/Card';
import { CheckRow } from '../../Control/CheckRow';
import { ChipBar } from '../../Control/ChipBar';
import { Footer } from '../../Control/Footer';
import { Header } from '../../Control/Header';
import { Screen } from '../../Control/Screen';
import { findFieldAt, getValueAt } from '../../Domain/Form/paths';
import { getRowLabel } from '../../Domain/Form/summarizeRow';
import {
  findNearestChip,
  findPage,
  getIntermediateChroma,
  MUNSELL_PAGES,
} from '../../Domain/Munsell/chips';
import { formatChroma, formatNotation } from '../../Domain/Munsell/notation';
import { formatDepthRange } from '../../Domain/Wetland/Soil/depths';
import { useFieldValue, useFormSelector } from '../../Hooks/useOpenForm';
import { changeField } from '../../Redux/openSurveyThunks';
import { CARD_GAP, CONTENT_COLUMN, SCREEN_MARGIN } from '../../Themes/metrics';
import { joinDetails } from '../../Utils/format';
import { Swatch } from './Item/Swatch';
import { ChipGrid } from './Page/ChipGrid';

/** Returns the table row that path is in, such as "Layer 2 · 4–14 in", or else the survey's name. */
const describeLocation = ({ template, values, survey }, [key, rowId]) => {
  const field = findFieldAt(template.fields, [key]);
  if (field.type !== 'table') {
    return survey.name;
  }
  const row = getValueAt(values, [key, rowId]);
  return (
    row &&
    joinDetails(
      `${getRowLabel(field)} ${values[key].indexOf(row) + 1}`,
      formatDepthRange(row),
    )
  );
};

const Selection = ({ chip, notation }) => (
  <View style={styles.selection}>
    {chip && <Swatch chip={chip} size={56} />}
    <View style={styles.selectionTexts}>
      <AppText variant="title">{notation ?? 'No color yet'}</AppText>
      <AppText variant="secondary" color="secondaryText">
        {chip?.name ?? 'Match moist soil in your book, then tap.'}
      </AppText>
    </View>
  </View>
);

/** Picks the color of the munsell field at route.params.path. */
export const MunsellPickerScreen = ({ navigation, route }) => {
  const { path } = route.params;
  const dispatch = useDispatch();
  const heading = useFormSelector(form => ({
    title: findFieldAt(form.template.fields, path).label,
    subtitle: describeLocation(form, path),
  }));
  const storedNotation = useFieldValue(path);
  const [notation, setNotation] = useState(storedNotation);
  const chip = findNearestChip(notation);
  const [pageLabel, setPageLabel] = useState(findPage(chip).label);
  const intermediateChroma = chip && getIntermediateChroma(chip);
  const selectColor = color => setNotation(formatNotation(color));

  const saveColor = () => {
    dispatch(changeField(path, notation));
    navigation.goBack();
  };

  return (
    <Screen>
      <Header {...heading} onClose={navigation.goBack} />
      <ChipBar
        hasSurface
        chips={MUNSELL_PAGES.map(({ label }) => ({ value: label, label }))}
        value={pageLabel}
        onChange={setPageLabel}
      />
      <ScrollView contentContainerStyle={styles.content}>
        <ChipGrid
          page={MUNSELL_PAGES.find(page => page.label === pageLabel)}
          selectedChip={chip}
          onSelect={selectColor}
        />
        {intermediateChroma && (
          <RowCard>
            <CheckRow
              isInset
              label={`Between chips: chroma ${formatChroma(
                intermediateChroma,
              )}`}
              description="Chroma is never rounded to meet an indicator."
              isChecked={notation !== formatNotation(chip)}
              onChange={isBetween =>
                selectColor(
                  isBetween ? { ...chip, chroma: intermediateChroma } : chip,
                )
              }
            />
          </RowCard>
        )}
      </ScrollView>
      <Footer>
        <Selection chip={chip} notation={notation} />
        <Button label="Use this color" isDisabled={!chip} onPress={saveColor} />
      </Footer>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, padding: SCREEN_MARGIN, gap: CARD_GAP },
  selection: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  selectionTexts: { flex: 1 },
});
