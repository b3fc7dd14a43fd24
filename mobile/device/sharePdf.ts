import { File, Paths } from 'expo-file-system'
import * as Sharing from 'expo-sharing'

const sharePdf = async (fileName: string, bytes: ArrayBuffer): Promise<void> => {
  const file = new File(Paths.cache, fileName)
  file.create({ overwrite: true })
  file.write(new Uint8Array(bytes))
  await Sharing.shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' })
}

export default sharePdf
