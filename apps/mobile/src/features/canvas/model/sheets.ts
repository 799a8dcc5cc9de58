import { createRequiredContext } from '#shared/lib';

export type CanvasSheetName = 'Brush' | 'Color' | 'Export' | 'Leave' | 'RemoveGuest';

/** The sheets belong to other features, so the route supplies the function that opens them. */
export const [OpenSheetContext, useOpenSheet] =
  createRequiredContext<(name: CanvasSheetName) => void>('OpenSheetContext');
