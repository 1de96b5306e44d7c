import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../Control/Button';
import { Footer } from '../../../Control/Footer';
import { FormScrollView } from '../../../Control/FormScrollView';
import { Header } from '../../../Control/Header';
import { Screen } from '../../../Control/Screen';
import { AutosaveErrorBanner } from './DraftBanners';

/** The screen around the settings of one field or section. Every change is already in the draft. */
export const EditorFrame = ({ children, sheets, ...headerProps }) => {
  const navigation = useNavigation();
  return (
    <Screen>
      <Header {...headerProps} onBack={navigation.goBack} />
      <AutosaveErrorBanner />
      <FormScrollView>{children}</FormScrollView>
      <Footer>
        <Button label="Done" onPress={() => navigation.goBack()} />
      </Footer>
      {sheets}
    </Screen>
  );
};
