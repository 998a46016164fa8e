import type { Branch } from '@stamp/core/contract/merchants'
import type { ReactElement } from 'react'
import { Row } from '../../components'

export function BranchRow({ branch, onPress }: { branch: Branch; onPress: () => void }): ReactElement {
  const { name, address, city } = branch
  const place = name === address ? city : `${address}, ${city}`
  return <Row icon="map-pin" title={name} subtitle={place} onPress={onPress} />
}
