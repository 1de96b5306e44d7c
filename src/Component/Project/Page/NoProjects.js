import { useDispatch, useSelector } from 'react-redux';
import { EmptyState } from '../../../Control/EmptyState';
import { SkeletonList } from '../../../Control/SkeletonList';
import { selectSync } from '../../../Redux/syncSlice';
import { syncNow } from '../../../Redux/syncThunks';

/** onCreate is absent for a user who cannot create projects. */
export const NoProjects = ({ onCreate }) => {
  const dispatch = useDispatch();
  const { isSyncing, lastSyncedAt } = useSelector(selectSync);
  if (isSyncing && !lastSyncedAt) {
    return <SkeletonList />;
  }
  const content = onCreate
    ? {
        message: 'Create a project, add your crew and choose their forms.',
        action: { label: 'New project', icon: 'plus', onPress: onCreate },
      }
    : {
        message: 'A project appears here once a manager adds you to it.',
        action: {
          label: 'Sync now',
          icon: 'sync',
          isBusy: isSyncing,
          onPress: () => dispatch(syncNow()),
        },
      };
  return (
    <EmptyState icon="folder-outline" title="No projects yet" {...content} />
  );
};
