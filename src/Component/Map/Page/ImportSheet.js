import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../Control/Button';
import { RowCard } from '../../../Control/Card';
import { SheetRow } from '../../../Control/MenuSheet';
import { Notice } from '../../../Control/Notice';
import { Sheet, useCloseSheet } from '../../../Control/Sheet';
import { TextField } from '../../../Control/TextField';
import { validateLayerLink } from '../../../Domain/Map/layers';
import { selectIsOnline } from '../../../Redux/syncSlice';

export const LINK_INPUT_PROPS = {
  label: 'Layer URL',
  placeholder: 'https://',
  keyboardType: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'go',
};

const LinkForm = ({ link, onChange, onImport }) => {
  const closeSheet = useCloseSheet();
  const isOnline = useSelector(selectIsOnline);
  const [error, setError] = useState(null);

  const handleImport = () => {
    const validationError = validateLayerLink(link.trim());
    setError(validationError);
    if (!validationError) {
      closeSheet(() => onImport(link.trim()));
    }
  };

  return (
    <View style={styles.form}>
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          title="Offline."
          message="A link needs a connection. Files still work."
        />
      )}
      <TextField
        {...LINK_INPUT_PROPS}
        help="A link to GeoJSON, KML or KMZ, or to an ArcGIS FeatureServer or MapServer layer."
        value={link}
        error={error}
        onChangeText={onChange}
        onSubmitEditing={handleImport}
      />
      <Button label="Import" onPress={handleImport} />
    </View>
  );
};

/** The parent holds link, so that it outlasts a dismissed sheet. onPickFile receives the kind. */
export const ImportSheet = ({
  link,
  onChangeLink,
  onImportLink,
  onPickFile,
  onClose,
}) => (
  <Sheet title="Import layer" onClose={onClose}>
    <LinkForm link={link} onChange={onChangeLink} onImport={onImportLink} />
    <RowCard>
      <SheetRow
        icon="file-marker-outline"
        title="Layer file"
        subtitle="GeoJSON, KML or KMZ"
        onPress={() => onPickFile('layer')}
      />
      <SheetRow
        icon="satellite-variant"
        title="Site imagery"
        subtitle="Aerial or drone mosaic, as MBTiles"
        onPress={() => onPickFile('imagery')}
      />
    </RowCard>
  </Sheet>
);

const styles = StyleSheet.create({ form: { gap: 12, marginBottom: 8 } });
