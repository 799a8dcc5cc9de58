import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { yieldToEventLoop, type ImageFile, type ImageOutcome, type JobOptions } from '#shared/lib';

export type CreateImage = (options: JobOptions) => Promise<ImageFile>;
type DeliverImage = (image: ImageFile) => Promise<ImageOutcome>;

/** Creates an image and delivers it. The image is reused until `createImage` changes; unmounting cancels the job. */
export function useImageJob(createImage: CreateImage) {
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  const cacheRef = useRef<{ source: CreateImage; image: ImageFile }>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useMutation({
    mutationFn: async (deliverImage: DeliverImage) => {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      if (cacheRef.current?.source !== createImage) {
        setProgress(0);
        await yieldToEventLoop(signal);
        cacheRef.current = { source: createImage, image: await createImage({ signal, onProgress: setProgress }) };
        await yieldToEventLoop(signal);
      }
      setProgress(1);
      return deliverImage(cacheRef.current.image);
    },
  });

  function cancelJob(): void {
    controllerRef.current?.abort();
    mutation.reset();
  }

  return {
    startJob: mutation.mutate,
    cancelJob,
    progress: mutation.isPending ? progress : null,
    outcome: mutation.data,
    error: mutation.error,
  };
}
