import AppText from './app_text';

export default function Hint(props) {
    return <AppText variant="small" tone="muted" {...props} />;
}
