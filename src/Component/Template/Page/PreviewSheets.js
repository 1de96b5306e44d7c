import { useNavigation } from '@react-navigation/native';
import { Badge } from '../../../Control/Badge';
import { ConfirmSheet } from '../../../Control/ConfirmSheet';
import { MenuSheet, SheetRow } from '../../../Control/MenuSheet';
import { Sheet } from '../../../Control/Sheet';
import { describeVersion } from '../../../Domain/Template/labels';
import { useCommand } from '../../../Hooks/useCommand';
import { templateEndpoints } from '../../../Redux/Endpoints/templateEndpoints';
import { formatDayAndTime } from '../../../Utils/format';
import { showToast } from '../../../Utils/toast';

/** The preview's menu and what it leads to. openSheet is 'menu', 'versions', 'retire' or null. */
export const PreviewSheets = ({
  template,
  versions,
  canEdit,
  openSheet,
  onChange,
}) => {
  const navigation = useNavigation();
  const [setTemplateRetired] = useCommand(templateEndpoints.setTemplateRetired);
  const closeSheet = () => onChange(null);

  const setRetired = isRetired =>
    setTemplateRetired({ templateId: template.id, isRetired }, () => {
      showToast(`${template.name} ${isRetired ? 'retired' : 'restored'}`);
      navigation.goBack();
    });

  const retirementItem = template.properties.isRetired
    ? {
        icon: 'archive-arrow-up-outline',
        label: 'Restore form',
        onPress: () => setRetired(false),
      }
    : {
        icon: 'archive-outline',
        label: 'Retire form',
        onPress: () => onChange('retire'),
      };

  return (
    <>
      {openSheet === 'menu' && (
        <MenuSheet
          title={template.name}
          items={[
            {
              icon: 'history',
              label: 'Versions',
              onPress: () => onChange('versions'),
            },
            canEdit && template.id === versions[0].id && retirementItem,
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'versions' && (
        <Sheet hasRows title="Versions" onClose={closeSheet}>
          {versions.map(version => (
            <SheetRow
              key={version.id}
              title={describeVersion(version)}
              subtitle={formatDayAndTime(version.updatedAt)}
              trailing={
                version.id === template.id ? (
                  <Badge tone="success" icon="check" label="Shown" />
                ) : undefined
              }
              onPress={() => navigation.setParams({ templateId: version.id })}
            />
          ))}
        </Sheet>
      )}
      {openSheet === 'retire' && (
        <ConfirmSheet
          title="Retire this form?"
          message="It is no longer offered for new surveys. Existing surveys stay as they are, and you can restore it at any time."
          confirmLabel="Retire form"
          onConfirm={() => setRetired(true)}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
