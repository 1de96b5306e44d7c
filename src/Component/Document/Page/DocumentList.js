import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSegment } from '../../../Control/Card';
import { NoResults } from '../../../Control/EmptyState';
import { List } from '../../../Control/List';
import { SearchBox } from '../../../Control/SearchBox';
import { usePullToRefresh } from '../../../Hooks/usePullToRefresh';
import { mediaEndpoints } from '../../../Redux/Endpoints/mediaEndpoints';
import { CONTENT_COLUMN, SCREEN_MARGIN } from '../../../Themes/metrics';
import { matchesQuery } from '../../../Utils/text';
import { showErrorToast } from '../../../Utils/toast';
import { DocumentRow } from '../Item/DocumentRow';
import { DocumentSheets } from './DocumentSheets';

const MIN_SEARCHABLE_DOCUMENT_COUNT = 8;

export const DocumentList = ({ documents }) => {
  const navigation = useNavigation();
  const refreshProps = usePullToRefresh();
  const [query, setQuery] = useState('');
  const [openSheet, setOpenSheet] = useState(null);
  // useCommand would allow only one download at a time.
  const [downloadMedia] = mediaEndpoints.downloadMedia.useMutation();
  const matches = documents.filter(({ name }) => matchesQuery(name, query));

  const downloadDocument = async document => {
    const { error } = await downloadMedia(document);
    if (error) {
      showErrorToast(`${document.name} did not download. ${error.message}`);
    }
  };

  const renderDocument = ({ item: document, index }) => (
    <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
      <DocumentRow
        document={document}
        onOpen={() => navigation.navigate('Document', { document })}
        onDownload={() => downloadDocument(document)}
        onOpenMenu={() => setOpenSheet({ name: 'menu', document })}
      />
    </CardSegment>
  );

  return (
    <>
      {(documents.length >= MIN_SEARCHABLE_DOCUMENT_COUNT || query !== '') && (
        <View style={styles.search}>
          <SearchBox
            label="Search documents"
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      {matches.length === 0 ? (
        <NoResults query={query} onClear={() => setQuery('')} />
      ) : (
        <List {...refreshProps} data={matches} renderItem={renderDocument} />
      )}
      <DocumentSheets openSheet={openSheet} onChange={setOpenSheet} />
    </>
  );
};

const styles = StyleSheet.create({
  search: { ...CONTENT_COLUMN, padding: SCREEN_MARGIN, paddingBottom: 0 },
});
