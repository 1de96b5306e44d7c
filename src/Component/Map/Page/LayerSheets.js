import { ConfirmSheet } from '../../../Control/ConfirmSheet';
import { MenuSheet } from '../../../Control/MenuSheet';
import { PromptSheet } from '../../../Control/PromptSheet';
import { canDeleteFile } from '../../../Domain/Account/roles';
import {
  MAX_LAYER_NAME_LENGTH,
  validateLayerLink,
} from '../../../Domain/Map/layers';
import { useCommand } from '../../../Hooks/useCommand';
import { useUser } from '../../../Hooks/useUser';
import { mapEndpoints } from '../../../Redux/Endpoints/mapEndpoints';
import { LINK_INPUT_PROPS } from './ImportSheet';
import { LayerStyleSheet } from './LayerStyleSheet';

/**
 * A layer's menu and the sheets that it opens. openSheet is 'menu', 'style', 'rename', 'link'
 * or 'delete'. onRefresh receives the layer to import again.
 */
export const LayerSheets = ({
  layer,
  openSheet,
  onChange,
  onShow,
  onRefresh,
}) => {
  const user = useUser();
  const [updateLayer] = useCommand(mapEndpoints.updateLayer);
  const [deleteLayer] = useCommand(mapEndpoints.deleteLayer);
  const saveChanges = changes => updateLayer({ id: layer.id, ...changes });
  const closeSheet = () => onChange(null);

  const menuItems = [
    layer.mediaId && {
      icon: 'fit-to-screen-outline',
      label: 'Zoom to layer',
      onPress: onShow,
    },
    layer.kind === 'layer' && {
      icon: 'palette-outline',
      label: 'Color and style',
      onPress: () => onChange('style'),
    },
    {
      icon: 'pencil-outline',
      label: 'Rename',
      onPress: () => onChange('rename'),
    },
    {
      icon: 'refresh',
      label: layer.url ? 'Refresh' : 'Replace file',
      onPress: () => onRefresh(layer),
    },
    layer.url && {
      icon: 'link-variant',
      label: 'Change link',
      onPress: () => onChange('link'),
    },
    canDeleteFile(user, layer) && {
      icon: 'trash-can-outline',
      label: 'Delete',
      isDestructive: true,
      onPress: () => onChange('delete'),
    },
  ];

  return (
    <>
      {openSheet === 'menu' && (
        <MenuSheet title={layer.name} items={menuItems} onClose={closeSheet} />
      )}
      {openSheet === 'style' && (
        <LayerStyleSheet
          layer={layer}
          onChange={saveChanges}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'rename' && (
        <PromptSheet
          title="Rename layer"
          label="Name"
          initialValue={layer.name}
          maxLength={MAX_LAYER_NAME_LENGTH}
          confirmLabel="Save"
          onConfirm={name => saveChanges({ name })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'link' && (
        <PromptSheet
          {...LINK_INPUT_PROPS}
          title="Change link"
          initialValue={layer.url}
          confirmLabel="Import"
          validate={validateLayerLink}
          onConfirm={url => updateLayer({ id: layer.id, url }, onRefresh)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          isDestructive
          title={`Delete ${layer.name}?`}
          message="It is removed from the map of everyone on this project. Surveys stay as they are."
          confirmLabel="Delete layer"
          onConfirm={() => deleteLayer(layer.id)}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
