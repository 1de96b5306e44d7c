import { DocumentScreen } from '../Document/DocumentScreen';
import { SignatureScreen } from '../Drawing/SignatureScreen';
import { SketchScreen } from '../Drawing/SketchScreen';
import { CameraScreen } from './CameraScreen';
import { GnssSettingsScreen } from './GnssSettingsScreen';
import { PhotoScreen } from './PhotoScreen';

export const CAPTURE_SCREENS = {
  Camera: () => CameraScreen,
  Photo: () => PhotoScreen,
  Sketch: () => SketchScreen,
  Signature: () => SignatureScreen,
  Document: () => DocumentScreen,
  GnssSettings: () => GnssSettingsScreen,
};
