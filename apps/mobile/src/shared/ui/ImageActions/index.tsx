import { View } from 'dripsy';
import { imageOutput } from '#shared/lib';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { ProgressBar } from '../ProgressBar';
import { OutcomeMessage } from './OutcomeMessage';
import { useImageJob, type CreateImage } from './useImageJob';

type Props = { createImage: CreateImage; progressLabel: string; saveLabel?: string };

/** Save and Share for an image that is made on the device, with progress and Cancel while it works. */
export function ImageActions({ createImage, progressLabel, saveLabel = imageOutput.saveLabel }: Props) {
  const { startJob, cancelJob, progress, outcome, error } = useImageJob(createImage);

  if (progress !== null) {
    return (
      <View variant="layout.row" sx={{ gap: 16 }}>
        <View sx={{ flex: 1 }}>
          <ProgressBar label={progressLabel} fraction={progress} />
        </View>
        <Button label="Cancel" tone="neutral" onPress={cancelJob} />
      </View>
    );
  }
  return (
    <>
      {outcome && outcome !== 'shared' && <OutcomeMessage outcome={outcome} />}
      {error && <ErrorText message={`That didn’t work: ${error.message}`} />}
      <View sx={{ flexDirection: 'row', flexWrap: 'wrap', gap: 4 }}>
        <Button
          label={saveLabel}
          icon="download"
          onPress={() => startJob(imageOutput.saveImage)}
          sx={{ flexGrow: 3 }}
        />
        {imageOutput.canShare && (
          <Button
            label="Share"
            icon="upload"
            tone="secondary"
            onPress={() => startJob(imageOutput.shareImage)}
            sx={{ flexGrow: 1 }}
          />
        )}
      </View>
    </>
  );
}
