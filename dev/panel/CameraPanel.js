import ImagePlus from 'lucide-react-native/icons/image-plus';
import ListRow from '../../mobile/src/components/ListRow';
import Section from '../../mobile/src/components/Section';
import SwitchRow from '../../mobile/src/components/SwitchRow';
import { useObservableState } from '../standIns/observableState';

export default function CameraPanel({ services }) {
  const { simulation } = services.camera;
  const { status } = useObservableState(simulation);

  function chooseImage() {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
    input.onchange = () => simulation.updateState({ imageUri: URL.createObjectURL(input.files[0]) });
    input.click();
  }

  return (
    <Section title="Camera">
      <ListRow icon={ImagePlus} title="Show a picture to the camera" onPress={chooseImage} />
      <SwitchRow
        title="Deny camera access"
        value={status === 'denied'}
        onValueChange={(isDenied) => simulation.updateState({ status: isDenied ? 'denied' : 'granted' })}
      />
    </Section>
  );
}
