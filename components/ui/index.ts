export { Button, Chip, IconButton, ListRow, Touchable } from './buttons';
export { Checkbox, FieldError, FormField, RadioList, SearchField, Stepper, TextField } from './fields';
export { Icon, type IconName } from './Icon';
export { Card, Divider, Facts, List, Row, Section, Stack, type Fact } from './layout';
export { confirm, Overlays, Sheet, toast } from './overlays';
export { goBack, Screen } from './Screen';
export { Badge, EmptyState, ErrorNotice, Loading, Notice, QueryState, type Tone } from './states';
export { Text } from './Text';
export { fonts, size, space, typography, useColors, useIsWide } from './theme';
