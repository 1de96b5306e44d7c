import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { Button } from '../../../Control/Button';
import { Notice } from '../../../Control/Notice';
import { Sheet, useCloseSheet } from '../../../Control/Sheet';
import { validateCover } from '../../../Domain/Form/validateField';
import { createTypedSpecies } from '../../../Domain/Species/ratings';
import { RatingBadge } from '../Item/RatingBadge';
import { CoverPresets, CoverStepper } from './CoverStepper';
import { RatingField } from './RatingField';

const AddSpeciesForm = ({ picker, species: pickedSpecies }) => {
  const closeSheet = useCloseSheet();
  const { region, asksCover, canPickAnother } = picker;
  const [status, setStatus] = useState(null);
  const [wasSaveAttempted, setWasSaveAttempted] = useState(false);
  const asksRating = picker.needsRating(pickedSpecies);
  const species = asksRating
    ? createTypedSpecies(pickedSpecies.scientificName, region, status)
    : pickedSpecies;
  const repeatedEntry = picker.findExistingEntry(species);
  const [coverPct, setCoverPct] = useState(repeatedEntry?.coverPct ?? null);
  const coverError = asksCover && validateCover({ ...species, coverPct });
  const lacksRating = asksRating && !status;

  const handleSave = shouldPickAnother => {
    setWasSaveAttempted(true);
    if (!coverError && !lacksRating) {
      closeSheet(() =>
        picker.saveSpecies(species, { coverPct, shouldPickAnother }),
      );
    }
  };

  return (
    <>
      <View style={styles.heading}>
        <View style={styles.names}>
          <AppText role="heading" aria-level={2} variant="scientificTitle">
            {species.scientificName}
          </AppText>
          <AppText variant="secondary" color="secondaryText">
            {asksRating ? 'Not on this phone’s plant list' : 'Absolute cover'}
          </AppText>
        </View>
        <RatingBadge status={picker.identifySpecies(species).indicatorStatus} />
      </View>
      {asksRating && (
        <RatingField
          value={status}
          isMissing={wasSaveAttempted && lacksRating}
          onChange={setStatus}
        />
      )}
      {repeatedEntry && (
        <Notice message="Already recorded here. Saving updates that row." />
      )}
      {asksRating && asksCover && (
        <AppText variant="label">Absolute cover</AppText>
      )}
      {asksCover && (
        <CoverStepper
          value={coverPct}
          error={wasSaveAttempted && coverError}
          onChange={setCoverPct}
        />
      )}
      {asksCover && <CoverPresets value={coverPct} onChange={setCoverPct} />}
      {canPickAnother && (
        <Button label="Add and pick another" onPress={() => handleSave(true)} />
      )}
      <Button
        label={canPickAnother ? 'Add and finish' : 'Use this species'}
        variant={canPickAnother ? 'text' : 'primary'}
        onPress={() => handleSave(false)}
      />
    </>
  );
};

/** Asks for the cover of species, and for its rating if it has none. picker is useSpeciesPicker's. */
export const AddSpeciesSheet = ({ onClose, ...formProps }) => (
  <Sheet onClose={onClose}>
    <AddSpeciesForm {...formProps} />
  </Sheet>
);

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  names: { flex: 1 },
});
