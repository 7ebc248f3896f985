import {createRoot} from 'react-dom/client';
import {Sheets} from './sheets';

createRoot(document.getElementById('root')).render(<Sheets />);
