import IdCard from 'lucide-react-native/icons/id-card';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import ListRow from '../../mobile/src/components/ListRow';
import Section from '../../mobile/src/components/Section';
import SwitchRow from '../../mobile/src/components/SwitchRow';
import { useObservableState } from '../standIns/observableState';
import { SAMPLE_CARDS } from '../standIns/sampleCards';

export default function CameraPanel({ services }) {
  const { simulation, showSampleCard } = services.camera;
  const { status, isRecognitionFailing } = useObservableState(simulation);

  function chooseImage() {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
    input.onchange = () => simulation.updateState({ imageUri: URL.createObjectURL(input.files[0]) });
    input.click();
  }

  return (
    <Section title="Camera">
      {Object.keys(SAMPLE_CARDS).map((name) => (
        <ListRow key={name} icon={IdCard} title={`Show a ${name} business card`} onPress={() => showSampleCard(name)} />
      ))}
      <ListRow icon={ImagePlus} title="Show a picture to the camera" onPress={chooseImage} />
      <SwitchRow
        title="Deny camera access"
        value={status === 'denied'}
        onValueChange={(isDenied) => simulation.updateState({ status: isDenied ? 'denied' : 'granted' })}
      />
      <SwitchRow
        title="Make text recognition fail"
        value={isRecognitionFailing}
        onValueChange={(value) => simulation.updateState({ isRecognitionFailing: value })}
      />
    </Section>
  );
}
