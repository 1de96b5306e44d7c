import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MenuSheet } from '../../../Control/MenuSheet';
import { CaptureButton } from '../../Capture/Item/CaptureButton';
import { ImportNotices } from '../../Capture/Item/ImportNotices';
import { useLibraryImport } from '../../Capture/usePhotos';

export const AddSketchButton = ({ field, path, hasError }) => {
  const navigation = useNavigation();
  const libraryImport = useLibraryImport(path, 'drawing');
  const [isChoosing, setIsChoosing] = useState(false);
  const { label } = field;

  const items = [
    {
      icon: 'draw',
      label: 'Draw on screen',
      opensScreen: true,
      onPress: () => navigation.navigate('Sketch', { path, label }),
    },
    {
      icon: 'camera-outline',
      label: 'Photograph a paper sketch',
      opensScreen: true,
      onPress: () =>
        navigation.navigate('Camera', { path, label, kind: 'drawing' }),
    },
    {
      icon: 'image-multiple-outline',
      label: 'Choose from library',
      onPress: libraryImport.pickPhotos,
    },
  ];

  return (
    <>
      <ImportNotices {...libraryImport} />
      <CaptureButton
        field={field}
        icon="draw"
        label="Add sketch"
        isBusy={libraryImport.isImporting}
        hasError={hasError}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <MenuSheet
          title={label}
          items={items}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
};
