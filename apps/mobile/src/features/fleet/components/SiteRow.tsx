import { useState, type ReactElement } from 'react';
import { RenameAgentSheet } from '@/features/binding/components/RenameSheet';
import { useStrings } from '@/lib/i18n';
import { GroupRow } from '@/shared/components';
import { useCanSwitch } from '@/stores/fleet';
import type { FleetSite } from '../hooks/use-sites';
import { siteStrings } from '../site-strings';

/** A site with its relay's link and version. A tap renames it. */
export function SiteRow({ site }: { site: FleetSite }): ReactElement {
  const { t, format } = useStrings(siteStrings);
  const canRename = useCanSwitch();
  const [renaming, setRenaming] = useState(false);
  const { connected, lastContactAt, version } = site;
  const facts = [
    t(connected ? 'linked' : 'notLinked'),
    !connected && lastContactAt && t('lastContact', { when: format.dateTime(lastContactAt) }),
    version && t('version', { version }),
  ];
  return (
    <>
      <GroupRow
        title={`${t('site')}: ${site.name}`}
        subtitle={facts.filter(Boolean).join(' · ')}
        onPress={canRename ? () => setRenaming(true) : undefined}
      />
      {renaming && <RenameAgentSheet agent={site} onClose={() => setRenaming(false)} />}
    </>
  );
}
