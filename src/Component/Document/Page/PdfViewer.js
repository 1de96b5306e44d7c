import { useState } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../../Context/DeviceContext';
import { Badge } from '../../../Control/Badge';
import { EmptyState } from '../../../Control/EmptyState';
import { createStyles } from '../../../Themes/theme';
import { MediaFileView } from '../../Capture/Page/MediaFileView';

const PdfPages = ({ uri }) => {
  const styles = useStyles();
  const { PdfView } = useDevice();
  const [page, setPage] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <EmptyState
        icon="file-alert-outline"
        tone="error"
        title="This PDF cannot be opened"
        message="It is damaged or needs a password. Share it to try another app."
      />
    );
  }
  return (
    <View style={styles.pages}>
      <PdfView
        uri={uri}
        style={styles.pages}
        onPageChange={setPage}
        onError={() => setHasFailed(true)}
      />
      {page && (
        <Badge
          label={`Page ${page.pageNumber} of ${page.pageCount}`}
          style={styles.counter}
        />
      )}
    </View>
  );
};

/** Fills the remaining height with the PDF of owner, a record with a mediaId, downloading it first. */
export const PdfViewer = ({ owner }) => (
  <MediaFileView owner={owner}>{uri => <PdfPages uri={uri} />}</MediaFileView>
);

const useStyles = createStyles(colors => ({
  pages: { flex: 1, backgroundColor: colors.divider },
  counter: { position: 'absolute', top: 12, right: 12, pointerEvents: 'none' },
}));
