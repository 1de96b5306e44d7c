import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../Control/AppText';
import { Button } from '../../Control/Button';
import { Card, RowCard } from '../../Control/Card';
import { Footer } from '../../Control/Footer';
import { FormScrollView } from '../../Control/FormScrollView';
import { Header } from '../../Control/Header';
import { ListRow } from '../../Control/ListRow';
import { RadioRow } from '../../Control/RadioRow';
import { Screen } from '../../Control/Screen';
import { SectionLabel } from '../../Control/SectionLabel';
import { SelectField } from '../../Control/SelectField';
import { DATUMS, RECEIVERS } from '../../Domain/Position/receivers';
import { useGnss } from '../../Hooks/useGnss';
import { selectSettings, updateSettings } from '../../Redux/settingsSlice';
import { GnssStatusSheet } from './Page/GnssStatusSheet';
import { ReceiverSetupSheet } from './Page/ReceiverSetupSheet';

const SOURCE_ROWS = {
  device: { title: 'This phone', subtitle: 'About 3 to 5 m under open sky' },
  external: {
    title: 'External receiver',
    subtitle: 'Under 1 m, over Bluetooth',
  },
};
const DATUM_OPTIONS = DATUMS.map(({ name }) => ({ value: name, label: name }));

const PositionCheck = ({ onClose }) => (
  <GnssStatusSheet gnss={useGnss()} onClose={onClose} />
);

export const GnssSettingsScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const { gnssSource, gnssDatum } = useSelector(selectSettings);
  const [openReceiver, setOpenReceiver] = useState(null);
  const [isChecking, setIsChecking] = useState(false);

  return (
    <Screen>
      <Header title="GNSS source" onBack={navigation.goBack} />
      <FormScrollView>
        <RowCard role="radiogroup" aria-label="GNSS source">
          {Object.entries(SOURCE_ROWS).map(([source, texts]) => (
            <RadioRow
              key={source}
              {...texts}
              isChecked={source === gnssSource}
              onPress={() => dispatch(updateSettings({ gnssSource: source }))}
            />
          ))}
        </RowCard>
        {gnssSource === 'external' && (
          <Card>
            <SelectField
              label="Receiver datum"
              options={DATUM_OPTIONS}
              value={gnssDatum}
              onChange={datum => dispatch(updateSettings({ gnssDatum: datum }))}
            />
            <AppText variant="secondary" color="secondaryText">
              {DATUMS.find(({ name }) => name === gnssDatum).usage} Each point
              stores its datum. Tussock does not convert coordinates.
            </AppText>
          </Card>
        )}
        <SectionLabel>Set up a receiver</SectionLabel>
        <RowCard>
          {RECEIVERS.map(receiver => (
            <ListRow
              key={receiver.name}
              icon="satellite-uplink"
              title={receiver.name}
              onPress={() => setOpenReceiver(receiver)}
            />
          ))}
        </RowCard>
      </FormScrollView>
      <Footer>
        <Button
          icon="crosshairs-gps"
          label="Check position"
          onPress={() => setIsChecking(true)}
        />
      </Footer>
      {openReceiver && (
        <ReceiverSetupSheet
          receiver={openReceiver}
          onClose={() => setOpenReceiver(null)}
        />
      )}
      {isChecking && <PositionCheck onClose={() => setIsChecking(false)} />}
    </Screen>
  );
};
