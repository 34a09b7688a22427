import { FlashList } from '@shopify/flash-list'
import UserCheck from 'lucide-react-native/icons/user-check'
import { StyleSheet, View } from 'react-native'

import { ContactSuggestionRow } from '@/components/meetings/ContactSuggestionRow'
import { Button } from '@/components/shared/buttons/Button'
import { RowGroupItem } from '@/components/shared/content/RowGroup'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { MissingRecordState } from '@/components/shared/feedback/MissingRecordState'
import { Screen } from '@/components/shared/layout/Screen'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { StackHeader } from '@/components/shared/layout/StackHeader'
import { spacing } from '@/constants/theme'
import { useContactSuggestions, useSuggestionActions } from '@/hooks/meetings/useContactSuggestions'
import { useGoBack } from '@/hooks/navigation/useGoBack'
import { useScreenPadding } from '@/hooks/shared/useScreenPadding'

export function ContactSuggestionsScreen() {
  const goBack = useGoBack()
  const padding = useScreenPadding()
  const query = useContactSuggestions()
  const actions = useSuggestionActions()
  const suggestions = query.data ?? []
  const header = <StackHeader title="Suggested people" />

  if (suggestions.length === 0) {
    return (
      <Screen header={header}>
        <MissingRecordState query={query}>
          <EmptyState
            icon={UserCheck}
            color="success"
            title="Nobody to add"
            message="When you keep meeting someone who isn't a contact, they show up here."
          >
            <Button label="Done" onPress={goBack} />
          </EmptyState>
        </MissingRecordState>
      </Screen>
    )
  }

  return (
    <Screen header={header} isScrollable={false}>
      <FlashList
        data={suggestions}
        keyExtractor={({ id }) => id}
        contentContainerStyle={padding}
        ListHeaderComponent={
          <View style={styles.title}>
            <ScreenTitle
              title="You keep meeting"
              description="They're in your calendar but not in your contacts. Add someone, and your meetings with them come along."
            />
          </View>
        }
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === suggestions.length - 1}>
            <ContactSuggestionRow suggestion={item} actions={actions} />
          </RowGroupItem>
        )}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({ title: { paddingBottom: spacing.lg } })
