import { createPickedFile } from './fakePhone';

export function pickImportSource(app, fileName: string, text: string) {
  app.phone.state.fileToPick = createPickedFile(fileName, new TextEncoder().encode(text));
  return app.services.mapFiles.pickImportSource();
}

export async function previewFile(app, fileName: string, text: string, tableIndex = 0) {
  const { mapImporter } = app.services;
  return mapImporter.loadPreview(await pickImportSource(app, fileName, text), tableIndex);
}
