import Database from 'lucide-react-native/icons/database'
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactNode } from 'react'

import { WizardStep } from '@/components/imports/WizardStep'
import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { ACCOUNT_GUIDES, type AccountProvider } from '@/constants/accountProviders'
import { FILE_GUIDES } from '@/constants/fileGuides'
import { SOURCES } from '@/constants/sources'
import type { AccountKind, FileOrigin } from '@/types/sources'

type ProviderStepProps = {
  kind: AccountKind
  onSelectProvider: (provider: AccountProvider) => void
  onSelectFile: (origin: FileOrigin) => void
  /** Other ways to connect, shown before the providers. */
  children?: ReactNode
}

/** States what the connector reads, before the user enters a password. */
export function ProviderStep({
  kind,
  onSelectProvider,
  onSelectFile,
  children,
}: ProviderStepProps) {
  const { title, consent, providers, fileOrigins } = ACCOUNT_GUIDES[kind]
  return (
    <WizardStep sourceName={SOURCES[kind].label} stepNumber={1}>
      <ScreenTitle title={title} />
      <RowGroup>
        <ListRow
          title="What we use"
          subtitle={consent.read}
          leading={<IconTile icon={Eye} color="success" />}
        />
        {consent.kept && (
          <ListRow
            title="What we keep"
            subtitle={consent.kept}
            leading={<IconTile icon={Database} color="tierWarm" />}
          />
        )}
        <ListRow
          title="What we leave alone"
          subtitle={consent.neverRead}
          leading={<IconTile icon={EyeOff} color="accentText" />}
        />
        <ListRow
          title="Kept up to date"
          subtitle={consent.refresh}
          leading={<IconTile icon={RefreshCw} color="tierOther" />}
        />
      </RowGroup>
      {children}
      <Section label={children ? 'Or sign in with an app password' : 'Choose your provider'}>
        <RowGroup>
          {providers.map((provider) => (
            <ListRow
              key={provider.name}
              title={provider.name}
              hasChevron
              onPress={() => onSelectProvider(provider)}
            />
          ))}
        </RowGroup>
      </Section>
      {fileOrigins.length > 0 && (
        <Section label="Or import a file">
          <RowGroup>
            {fileOrigins.map((origin) => (
              <ListRow
                key={origin}
                title={FILE_GUIDES[origin].name}
                trailing={FILE_GUIDES[origin].kind === 'addressbook' ? '.vcf' : '.csv'}
                hasChevron
                onPress={() => onSelectFile(origin)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </WizardStep>
  )
}
