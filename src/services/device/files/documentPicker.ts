import { getDocumentAsync } from 'expo-document-picker'

import { presentNativeModal } from '@/stores/nativeModalStore'

import { DEFAULT_MIME_TYPE, type PickedFile, type PickOptions } from './fileService'

async function openDocumentPicker(options: PickOptions, multiple: boolean): Promise<PickedFile[]> {
  const result = await presentNativeModal(() =>
    getDocumentAsync({
      type: options.mimeTypes ?? '*/*',
      multiple,
      base64: false,
    }),
  )
  return (result.assets ?? []).map((asset) => ({
    name: asset.name,
    mimeType: asset.mimeType || DEFAULT_MIME_TYPE,
    sizeBytes: asset.size ?? 0,
    uri: asset.uri,
  }))
}

export async function pickFile(options: PickOptions = {}): Promise<PickedFile | null> {
  const [file] = await openDocumentPicker(options, false)
  return file ?? null
}

export function pickFiles(options: PickOptions = {}): Promise<PickedFile[]> {
  return openDocumentPicker(options, true)
}
