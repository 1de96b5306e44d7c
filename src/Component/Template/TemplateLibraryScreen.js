import { useState } from 'react';
import { EmptyState, NoResults } from '../../Control/EmptyState';
import { FloatingButton } from '../../Control/FloatingButton';
import { GroupedList } from '../../Control/GroupedList';
import { Header } from '../../Control/Header';
import { QueryView } from '../../Control/QueryView';
import { Screen } from '../../Control/Screen';
import { SearchBox } from '../../Control/SearchBox';
import { isAdmin } from '../../Domain/Account/roles';
import { groupLibrary } from '../../Domain/Template/libraryGroups';
import { usePullToRefresh } from '../../Hooks/usePullToRefresh';
import { useScreenQuery } from '../../Hooks/useScreenQuery';
import { useUser } from '../../Hooks/useUser';
import { templateEndpoints } from '../../Redux/Endpoints/templateEndpoints';
import { formatCount } from '../../Utils/format';
import { DraftRow, TemplateRow } from './Item/LibraryRows';
import { NewTemplateSheets } from './Page/NewTemplateSheets';
import { useBuilderNavigation } from './useBuilderNavigation';

export const TemplateLibraryScreen = ({ navigation }) => {
  const user = useUser();
  const libraryQuery = useScreenQuery(templateEndpoints.loadLibrary);
  const refreshProps = usePullToRefresh();
  const { editTemplate } = useBuilderNavigation();
  const [query, setQuery] = useState('');
  const [openSheet, setOpenSheet] = useState(null);

  const renderRow = row =>
    row.isDraft ? (
      <DraftRow draft={row} onPress={() => editTemplate(row)} />
    ) : (
      <TemplateRow
        template={row}
        onPress={() =>
          navigation.navigate('TemplatePreview', { templateId: row.id })
        }
      />
    );

  const renderLibrary = library => {
    const groups = groupLibrary(library, query);
    if (groups.length > 0) {
      return (
        <>
          <GroupedList
            key={query}
            groups={groups}
            renderRow={renderRow}
            {...refreshProps}
          />
          {isAdmin(user) && (
            <FloatingButton
              label="New form"
              onPress={() => setOpenSheet('menu')}
            />
          )}
        </>
      );
    }
    return query ? (
      <NoResults query={query} onClear={() => setQuery('')} />
    ) : (
      <EmptyState
        icon="file-document-multiple-outline"
        title="No forms yet"
        message="The library arrives with this phone’s first sync."
        action={{
          label: 'Sync now',
          icon: 'sync',
          isBusy: refreshProps.refreshing,
          onPress: refreshProps.onRefresh,
        }}
      />
    );
  };

  return (
    <Screen>
      <Header
        title="Form library"
        subtitle={
          libraryQuery.data &&
          formatCount(libraryQuery.data.templates.length, 'form')
        }
        onBack={navigation.goBack}
      >
        <SearchBox label="Search forms" value={query} onChangeText={setQuery} />
      </Header>
      <QueryView query={libraryQuery}>{renderLibrary}</QueryView>
      <NewTemplateSheets openSheet={openSheet} onChange={setOpenSheet} />
    </Screen>
  );
};
