import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Fab } from '../../components/Common';
import { List } from '../../components/Layout';
import { InitiativeCard } from '../../components/Portfolio/InitiativeCard';
import { PortfolioEmptyState } from '../../components/Portfolio/PortfolioEmptyState';
import { PortfolioToolbar } from '../../components/Portfolio/PortfolioToolbar';
import { useFilteredPortfolio } from '../../components/Portfolio/useFilteredPortfolio';
import { useCanWrite } from '../../hooks/useEntities';

export function InitiativesSegment(): ReactNode {
  const navigation = useNavigation();
  const portfolio = useFilteredPortfolio();
  const canCreate = useCanWrite('initiative', 'create');
  return (
    <>
      <List
        status={portfolio.status}
        data={portfolio.initiatives}
        keyExtractor={({ id }) => id}
        hasFab={canCreate}
        header={portfolio.allInitiatives.length > 0 && <PortfolioToolbar portfolio={portfolio} />}
        emptyState={<PortfolioEmptyState portfolio={portfolio} />}
        renderItem={({ item }) => <InitiativeCard initiative={item} />}
      />
      {canCreate && <Fab label="New initiative" onPress={() => navigation.navigate('InitiativeEditor')} />}
    </>
  );
}
