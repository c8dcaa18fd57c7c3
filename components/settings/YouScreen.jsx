import { LEGAL_PAGES } from '@tonight/rules/legalPages';
import { TIERS } from '@tonight/rules/tiers';
import { router } from 'expo-router';
import { Linking, StyleSheet } from 'react-native';

import { OwnCard } from './OwnCard';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Screen } from '../Screen';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { DeleteAccountButton } from './DeleteAccountButton';
import { SignOutButton } from './SignOutButton';
import { StoredModelsRow } from '../language/StoredModelsRow';
import { useMe } from '@/hooks/useMe';
import { absoluteUrl } from '@/src/api/links';

function Group({ label, children }) {
  return (
    <>
      <SectionLabel label={label} />
      <Card style={styles.group}>{children}</Card>
    </>
  );
}

const LinkRow = ({ to, ...row }) => <ListRow {...row} onPress={() => router.push(to)} />;

export function YouScreen() {
  const me = useMe();
  if (!me?.profile) return null;
  return (
    <Screen title="You">
      <OwnCard me={me} />
      <Group label="Membership">
        <LinkRow
          to="/subscription"
          icon="diamond-outline"
          title="Subscription"
          subtitle={`${TIERS[me.tier].label} · up to ${me.maxRadiusKm} km`}
        />
        <LinkRow
          to="/travel"
          icon="airplane-outline"
          title="Travel Mode"
          subtitle={me.trip ? `Visiting ${me.trip.name}` : 'Set a city before you arrive'}
        />
      </Group>
      <Group label="Safety">
        <LinkRow to="/blocked" icon="ban-outline" title="Blocked people" />
        <LinkRow
          to="/past-matches"
          icon="time-outline"
          title="Past matches"
          subtitle="Report someone whose chat has gone"
        />
        {me.moderator && (
          <LinkRow to="/moderation" icon="flag-outline" title="Reports queue" subtitle="For moderators" />
        )}
      </Group>
      <Group label="About">
        {Object.entries(LEGAL_PAGES).map(([name, title]) => (
          <ListRow
            key={name}
            role="link"
            title={title}
            trailing={<Icon name="open-outline" size={18} color="quiet" />}
            onPress={() => Linking.openURL(absoluteUrl(`/legal/${name}`))}
          />
        ))}
        <StoredModelsRow />
      </Group>
      <Text
        variant="small"
        centred
      >{`Signed in ${me.email ? `as ${me.email}` : 'with a provider'}. Signing out also takes you off for tonight.`}</Text>
      <SignOutButton variant="outlined" />
      <DeleteAccountButton variant="danger" />
    </Screen>
  );
}

const styles = StyleSheet.create({ group: { gap: 0, paddingVertical: 6 } });
