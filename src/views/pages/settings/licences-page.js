import { useState } from 'react'
import { FlatList, StyleSheet, Text } from 'react-native'
import { useNavigate } from 'react-router-native'

import { PAGE_MARGIN, spacing, textStyles } from '#styles/index.js'
import { ListRow } from '#views/components/list-row.js'
import { PageHeader } from '#views/components/page-header.js'
import { Page } from '#views/layouts/page.js'

import licences from '../../../../assets/licences.json'

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN },
  licenceText: { paddingVertical: spacing.md }
})

function LicenceRow ({ name, licence, text }) {
  const [isExpanded, setIsExpanded] = useState(false)
  return (
    <>
      <ListRow title={name} subtitle={licence} chevronIcon={isExpanded ? 'chevron-up' : 'chevron-down'} aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} />
      {isExpanded && <Text style={[textStyles.caption, styles.licenceText]}>{text}</Text>}
    </>
  )
}

export function LicencesPage () {
  const navigate = useNavigate()
  return (
    <Page>
      <PageHeader title='Licences' onBack={() => navigate(-1)} />
      <FlatList data={licences} keyExtractor={({ name }) => name} renderItem={({ item }) => <LicenceRow {...item} />} contentContainerStyle={styles.content} />
    </Page>
  )
}
