import { Header } from '../../Control/Header';
import { Screen } from '../../Control/Screen';
import { describeDocument, isPdf } from '../../Domain/Media/documents';
import { useCommand } from '../../Hooks/useCommand';
import { documentEndpoints } from '../../Redux/Endpoints/documentEndpoints';
import { MediaFileView } from '../Capture/Page/MediaFileView';
import { ZoomableImage } from '../Capture/Page/ZoomableImage';
import { PdfViewer } from './Page/PdfViewer';

export const DocumentScreen = ({ navigation, route }) => {
  const { document } = route.params;
  const [shareDocument] = useCommand(documentEndpoints.shareDocument);
  return (
    <Screen>
      <Header
        title={document.name}
        subtitle={describeDocument(document)}
        action={{
          icon: 'export-variant',
          label: 'Share',
          onPress: () => shareDocument(document),
        }}
        onBack={navigation.goBack}
      />
      {isPdf(document) ? (
        <PdfViewer owner={document} />
      ) : (
        <MediaFileView owner={document}>
          {uri => <ZoomableImage uri={uri} label={document.name} />}
        </MediaFileView>
      )}
    </Screen>
  );
};
