import { App as AntdApp, ConfigProvider } from 'antd';
import deDE from 'antd/es/locale/de_DE';
import enGB from 'antd/es/locale/en_GB';
import { useTranslation } from 'react-i18next';
import { Provider } from 'react-redux';
import { RouterProvider } from 'react-router';
import { router } from './router/router.jsx';
import { store } from './services/store.js';
import { antdTheme } from './theme/antdTheme.js';

const ANTD_LOCALES = { en: enGB, de: deDE };
// The padding keeps a long title clear of the close button.
const MODAL_CONFIG = { classNames: { header: 'pr-6' } };

export default function App() {
  const { i18n } = useTranslation();
  return (
    <Provider store={store}>
      <ConfigProvider
        theme={antdTheme}
        locale={ANTD_LOCALES[i18n.language]}
        form={{ requiredMark: false }}
        modal={MODAL_CONFIG}
      >
        <AntdApp>
          <RouterProvider router={router} />
        </AntdApp>
      </ConfigProvider>
    </Provider>
  );
}
