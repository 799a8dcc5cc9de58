import type { ErrorEvent } from '@sentry/react-native';

const REDACTED = '[redacted]';
const ROOM_CODE_PATTERN = /\b[a-z]+-[a-z]+-\d{2}\b/gi;
const URL_PARAMETERS_PATTERN = /[?#]\w+=\S*/g;
const JWT_PATTERN = /\beyJ[\w-]+\.[\w-]+\.[\w-]+/g;

function redactText(text: string, secrets: readonly string[]): string {
  const patterns = [JWT_PATTERN, URL_PARAMETERS_PATTERN, ROOM_CODE_PATTERN, ...secrets];
  return patterns.reduce<string>((result, pattern) => result.replaceAll(pattern, REDACTED), text);
}

/** Keeps only the fields that describe the fault, and redacts room codes, ID tokens and `secrets` inside them. */
export function scrubReport(event: ErrorEvent, secrets: readonly string[]): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } = event;
  const exceptions = event.exception?.values?.map((exception) => ({
    ...exception,
    value: exception.value && redactText(exception.value, secrets),
    stacktrace: {
      // A frame without a script has the page's address, which may be an invite link.
      frames: exception.stacktrace?.frames?.map((frame) => ({
        ...frame,
        filename: frame.filename && redactText(frame.filename, []),
        abs_path: frame.abs_path && redactText(frame.abs_path, []),
      })),
    },
  }));
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta },
    exception: { values: exceptions },
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
  };
}
