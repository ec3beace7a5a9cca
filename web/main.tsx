import { hydrateRoot } from 'react-dom/client';
import { addressOf } from './address';
import { LivePage, type PageData } from './LivePage';
import './styles/index.css';

const root = document.getElementById('root');
const data: PageData = JSON.parse(document.getElementById('data')?.textContent ?? '');

if (root) hydrateRoot(root, <LivePage address={addressOf(location.pathname)} data={data} />);
