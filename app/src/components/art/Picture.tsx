import { Image } from 'expo-image'
import { useState, type ReactElement } from 'react'
import { serverUrl } from '../../state'

interface PictureProps {
  /** A path on our server. */
  url: string | null | undefined
  size: number
  frame: string
  /** Shown when there is no picture or it cannot be loaded, as when offline. */
  fallback: ReactElement
}

export function Picture({ url, size, frame, fallback }: PictureProps): ReactElement {
  const [failedUrl, setFailedUrl] = useState<string>()
  if (!url || url === failedUrl) return fallback
  return (
    <Image
      source={serverUrl(url)}
      recyclingKey={url}
      accessibilityLabel=""
      onError={() => setFailedUrl(url)}
      style={{ width: size, height: size, borderRadius: size * 0.22, borderWidth: 1, borderColor: frame }}
    />
  )
}
