export const es: Record<string, string> = {
  'breakdown.title': 'Desglose',
  'breakdown.method': 'Método de cómputo',
  'breakdown.calendar': 'Meses naturales',
  'breakdown.calendarNote':
    'Los meses naturales completos de cada embarque y, después, los días sueltos a razón de 30 por mes, como cuenta la MCA británica.',
  'breakdown.thirtyDay': 'Meses de 30 días',
  'breakdown.thirtyDayNote':
    'Todos los días de mar a razón de 30 por mes, como cuenta la Guardia Costera de EE.\u00a0UU.',
  'breakdown.byFlag': 'Por bandera',
  'breakdown.revalidation': 'Revalidación (STCW A-I/11)',
  'breakdown.revalidationNote':
    'Basta con una de las dos vías. Tu administración marítima decide qué embarques cuentan.',
  'breakdown.fiveYears': '12 meses en los últimos cinco años',
  'breakdown.sixMonths': '3 meses en los últimos seis meses',
  'breakdown.met': 'Cumplido',
  'breakdown.toGo': '{length} más',
  'breakdown.served': 'Navegado: {length}',

  'category.stcw': 'Certificado STCW',
  'category.medical': 'Reconocimiento médico',
  'category.passport': 'Pasaporte',
  'category.visa': 'Visado',
  'category.seamansBook': 'Libreta marítima',
  'category.other': 'Otro',

  'common.cancel': 'Cancelar',
  'common.close': 'Cerrar',
  'common.save': 'Guardar',
  'common.delete': 'Eliminar',
  'common.retry': 'Reintentar',
  'common.openSettings': 'Abrir ajustes',
  'common.syncPending': 'Por sincronizar',
  'common.restoreBackup': 'Restaurar una copia',
  'common.privacyPolicy': 'Política de privacidad',
  'common.language': 'Idioma',
  'common.noPasscode':
    'Este dispositivo no tiene bloqueo de pantalla. Configura un código en los ajustes del sistema y vuelve a intentarlo.',

  'contractForm.addTitle': 'Nuevo contrato',
  'contractForm.editTitle': 'Editar',
  'contractForm.vessel': 'Buque',
  'contractForm.vesselName': 'Nombre del buque',
  'contractForm.imo': 'Número OMI',
  'contractForm.imoLength': 'Un número OMI tiene siete cifras.',
  'contractForm.imoCheckDigit':
    'El dígito de control no coincide, así que puede haber una errata. Puedes guardarlo igualmente.',
  'contractForm.flag': 'Bandera',
  'contractForm.vesselType': 'Tipo de buque',
  'contractForm.service': 'Embarque',
  'contractForm.signOn': 'Fecha de embarque',
  'contractForm.signOff': 'Fecha de desembarque',
  'contractForm.signOffHint': 'Déjala en blanco mientras estés a bordo.',
  'contractForm.plannedEnd': 'Fecha de fin prevista',
  'contractForm.beforeSignOn':
    'Esta fecha no puede ser anterior a la de embarque.',
  'contractForm.overlap':
    'Estas fechas se solapan con {vessel}. Los días en común cuentan una sola vez.',
  'contractForm.overdue':
    'La fecha de fin prevista ya pasó. ¿Has desembarcado? Los días siguen contando hasta que indiques la fecha.',
  'contractForm.pay': 'Salario',
  'contractForm.currency': 'Moneda',
  'contractForm.monthlyWage': 'Salario mensual',
  'contractForm.paidStatus': 'Estado del cobro',
  'contractForm.amountPaid': 'Importe cobrado',
  'contractForm.moreDetails': 'Más datos',
  'contractForm.company': 'Naviera',
  'contractForm.grossTonnage': 'Arqueo bruto',
  'contractForm.deadweight': 'Peso muerto en toneladas',
  'contractForm.engineType': 'Tipo de motor',
  'contractForm.enginePower': 'Potencia del motor en kW',
  'contractForm.notes': 'Notas',
  'contractForm.notANumber': 'Escribe un número, solo con cifras.',
  'contractForm.ambiguous':
    'Pueden ser miles o decimales. Si son miles, quita el separador. Si son decimales, añade un cero al final.',
  'contractForm.tooManyDecimals':
    '{digits, plural, =0 {Escribe un número entero.} one {Usa # decimal como máximo.} other {Usa # decimales como máximo.}}',
  'contractForm.tooLarge': 'Este número es demasiado grande.',
  'contractForm.deleteTitle': '¿Eliminar este contrato?',
  'contractForm.deleteMessage':
    'Sus días de mar y sus ingresos se restarán de tus totales. No se puede deshacer.',

  'crop.cropTitle': 'Recortar la página',
  'crop.cropConfirm': 'Usar',
  'crop.cropCancel': 'Cancelar',

  'defaultReminders.title': 'Avisos por defecto',
  'defaultReminders.note':
    'Cada documento nuevo empieza con estos avisos. Los que ya tienes conservan los suyos.',

  'dialogs.ok': 'Aceptar',
  'dialogs.cancel': 'Cancelar',
  'dialogs.failedTitle': 'No ha funcionado',
  'dialogs.failed':
    'Tus datos no han cambiado. Comprueba que hay espacio libre en el dispositivo y vuelve a intentarlo.',
  'dialogs.logbookFull':
    'Tus datos han alcanzado el límite de {megabytes}\u00a0MB de texto, así que esto no se ha guardado. Acorta las notas largas para hacer sitio.',
  'dialogs.noCalendar':
    'Ningún calendario de este dispositivo admite eventos nuevos. Añade uno en tu app de calendario y vuelve a intentarlo.',

  'document.daysLeft':
    '{days, plural, =0 {último día} one {queda # día} other {quedan # días}}',
  'document.daysAgo': '{days, plural, one {hace # día} other {hace # días}}',
  'document.archived': 'Archivado',
  'document.expiryBeforeIssue':
    'La fecha de caducidad no puede ser anterior a la de expedición.',
  'document.page': 'Página {page}',
  'document.removePage': 'Quitar la página {page}',
  'document.imageMissing': 'Falta la imagen',
  'document.imageOnItsWay': 'Llegando de iCloud',
  'document.missingScans':
    '{count, plural, one {Se omite # escaneo porque su imagen no está en este dispositivo.} other {Se omiten # escaneos porque sus imágenes no están en este dispositivo.}}',

  'documentDetail.title': 'Documento',
  'documentDetail.edit': 'Editar',
  'documentDetail.goneTitle': 'Este documento se ha eliminado',
  'documentDetail.gone': 'Vuelve atrás para ver tus otros documentos.',
  'documentDetail.reminders': 'Avisos',
  'documentDetail.remindersNote': 'Los avisos llegan a las 09:00, hora local.',
  'documentDetail.noExpiryNote':
    'Los avisos empiezan cuando el documento tiene fecha de caducidad.',
  'documentDetail.passed': 'Ya pasó',
  'documentDetail.addToCalendar': 'Añadir al calendario',
  'documentDetail.removeFromCalendar': 'Quitar del calendario',
  'documentDetail.inCalendar': 'En tu calendario el {date}',
  'documentDetail.renew': 'Renovar',
  'documentDetail.archive': 'Archivar',
  'documentDetail.archiveDetail':
    'Lo conserva con sus escaneos, sin avisos y fuera del informe',
  'documentDetail.bringBack': 'Desarchivar',
  'documentDetail.deleteTitle': '¿Eliminar este documento?',
  'documentDetail.deleteMessage':
    'También se eliminarán sus escaneos, sus avisos y su evento del calendario. No se puede deshacer.',

  'documentField.category': 'Categoría',
  'documentField.title': 'Nombre',
  'documentField.number': 'Número',
  'documentField.holderName': 'Titular',
  'documentField.issuer': 'Expedido por',
  'documentField.issueDate': 'Fecha de expedición',
  'documentField.expiryDate': 'Fecha de caducidad',
  'documentField.notes': 'Notas',
  'documentField.scans': 'Escaneos',

  'documentForm.addTitle': 'Documento',
  'documentForm.editTitle': 'Editar',
  'documentForm.renewTitle': 'Renovar',
  'documentForm.nothingRead':
    'No se ha podido leer el texto; rellena los datos a mano',
  'documentForm.renewing':
    'Escanea el documento nuevo o escribe su número y sus fechas. Al guardarlo se archiva el anterior.',
  'documentForm.noExpiryHint': 'Déjala en blanco si no caduca.',
  'documentForm.scanPage': 'Escanear una página',
  'documentForm.addPage': 'Añadir una página',

  'documents.title': 'Documentos',
  'documents.add': 'Añadir',
  'documents.scan': 'Escanear',
  'documents.emptyTitle': 'Aún no hay documentos',
  'documents.empty':
    'Escanea un certificado o añádelo a mano. Dittybox te avisa semanas antes de que caduque.',
  'documents.group': '{name} ({count, number})',
  'documents.archived': 'Archivo',
  'documents.notificationsOffTitle': 'Las notificaciones están desactivadas',
  'documents.notificationsOff':
    'Dittybox no puede avisarte antes de que caduque un documento.',
  'documents.turnOn': 'Activar notificaciones',
  'documents.remindersFailed':
    'No se han podido programar algunos avisos. Dittybox lo reintenta cada vez que abres la app.',
  'documents.pausingTitle': 'Mantén tus avisos activos en la mar',
  'documents.pausing':
    'Android pausa las apps que pasan unos meses sin usarse, y sus avisos dejan de llegar. En los ajustes de Android para Dittybox, desactiva la opción de pausar la actividad si no se usa. Un evento en el calendario es un buen segundo aviso.',
  'documents.gotIt': 'Entendido',
  'documents.allLast': 'Todos tus documentos cubren el contrato',
  'documents.someLapse':
    '{count, plural, one {# documento no cubre el contrato} other {# documentos no cubren el contrato}}',
  'documents.until': '{vessel}, hasta el {date}',
  'documents.checkOffer': '¿Seguirá todo vigente durante un contrato?',

  'earnings.title': 'Ingresos a declarar',
  'earnings.year': 'Año fiscal',
  'earnings.seaDays': 'Días de mar',
  'earnings.share': 'Compartir extracto (CSV)',
  'earnings.noWages':
    'No hay ingresos en este año. Un contrato cuenta cuando tiene salario mensual y días de mar.',

  'form.requiredLabel': '{label}, obligatorio',
  'form.required': 'Rellena este campo.',
  'form.tooLong': 'Usa {max, number} caracteres como máximo.',
  'form.chooseDate': 'Elige una fecha',
  'form.clearField': 'Borrar: {label}',
  'form.done': 'Listo',
  'form.choose': 'Elegir',
  'form.suggestions': 'Sugerencias: {label}',
  'form.discardTitle': '¿Descartar los cambios?',
  'form.discardMessage': 'Lo que has escrito aquí no se ha guardado.',
  'form.discard': 'Descartar',
  'form.keepEditing': 'Seguir editando',

  'joining.title': 'Antes de embarcar',
  'joining.contract': 'Contrato',
  'joining.offer': 'Una oferta',
  'joining.joiningDate': 'Fecha de embarque',
  'joining.length': 'Duración en meses',
  'joining.allLast': 'Todo seguirá vigente',
  'joining.someLapse':
    '{count, plural, one {# documento caduca demasiado pronto} other {# documentos caducan demasiado pronto}}',
  'joining.beforeJoining': 'Caduca antes del embarque',
  'joining.onBoard': 'Caduca a bordo',
  'joining.tooSoonAfter': 'Poco margen tras desembarcar',
  'joining.margins':
    'Los contratos se alargan, así que el pasaporte debería seguir vigente seis meses tras el desembarque, y lo demás, 30 días.',

  'onboarding.welcome': 'Te damos la bienvenida a bordo',
  'onboarding.promise':
    'Tus certificados, avisos y días de mar en un solo lugar. No necesitas cuenta ni cobertura.',
  'onboarding.aboutYou': 'Sobre ti',
  'onboarding.reminders': 'Avisarme antes de la caducidad',
  'onboarding.start': 'Empezar',

  'owner.promptTitle': 'Confirma que eres tú',
  'owner.promptCancel': 'Cancelar',

  'pageViewer.title': 'Página {page} de {pages}',
  'pageViewer.share': 'Compartir',
  'pageViewer.previous': 'Anterior',
  'pageViewer.next': 'Siguiente',

  'paidStatus.unpaid': 'Sin cobrar',
  'paidStatus.partial': 'Cobro parcial',
  'paidStatus.paid': 'Cobrado',

  'parts.search': 'Buscar',
  'parts.clearSearch': 'Borrar la búsqueda',
  'parts.noMatches': 'Sin resultados',
  'parts.noMatchesHint': 'Revisa la ortografía o prueba con menos palabras.',
  'parts.calendarDenied':
    'El acceso al calendario está desactivado, así que no se pueden añadir ni actualizar en él las fechas de caducidad.',
  'parts.yearStart': 'Inicio del año fiscal',

  'person.fullName': 'Nombre y apellidos',
  'person.fullNameHint': 'Como en tu pasaporte.',

  'privacy.nothingTitle': 'No recopilamos nada',
  'privacy.nothing':
    'Dittybox no tiene cuenta, ni servidor, ni publicidad, ni analítica nuestra. Nunca vemos tus documentos, tus embarques ni cómo usas la app.',
  'privacy.deviceTitle': 'Tus datos se quedan contigo',
  'privacy.device':
    'El texto de tus escaneos se lee en este dispositivo. Dittybox no envía imágenes ni texto a ningún sitio, salvo a tu propio iCloud si activas la sincronización en un iPhone o iPad. La copia de seguridad del propio dispositivo o la transferencia de un teléfono a otro también pueden incluirlos.',
  'privacy.sharingTitle': 'Tú eliges qué compartir',
  'privacy.sharing':
    'Una copia de seguridad, un PDF, un extracto o una página solo van adonde tú los envíes, y no están cifrados. Un aviso o un evento del calendario muestra el nombre y la fecha de caducidad de un documento, y tu calendario puede sincronizar sus eventos con su propia cuenta.',
  'privacy.othersTitle': 'Google y las tiendas',
  'privacy.others':
    'El reconocimiento de texto usa ML Kit de Google. En iOS, esa biblioteca envía a Google sus propias métricas de uso, como el modelo del dispositivo, tiempos de ejecución y un identificador de la instalación, pero nunca tus imágenes ni su texto. En Android, Dittybox no tiene permiso para usar internet. Las compras las gestionan App Store o Google Play según sus propias condiciones.',
  'privacy.deletingTitle': 'Eliminación',
  'privacy.deleting':
    'Los escaneos de un documento eliminado se borran del dispositivo al instante. El resto de un registro eliminado se borra a los 30 días, también de iCloud en la siguiente sincronización de cada dispositivo; solo quedan un identificador aleatorio y el momento de la eliminación. Al eliminar la app se borran todos sus datos del dispositivo. Un dispositivo que ya no se sincroniza deja su última copia en tu iCloud hasta que elimines allí los datos de Dittybox.',

  'pro.title': 'Dittybox Pro',
  'pro.heading': 'Espacio para toda tu carrera',
  'pro.freeTier':
    'La versión gratuita admite {documents} documentos y {contracts} contratos.',
  'pro.unlimited': 'Documentos y contratos ilimitados',
  'pro.reminders': 'Todos los avisos que necesites',
  'pro.share': 'Comparte tu CV en PDF',
  'pro.sync': 'Sincroniza iPhone y iPad con tu iCloud',
  'pro.contacting': 'Conectando con la tienda…',
  'pro.perDay':
    '{count, plural, one {{price} al día} other {{price} cada # días}}',
  'pro.perWeek':
    '{count, plural, one {{price} a la semana} other {{price} cada # semanas}}',
  'pro.perMonth':
    '{count, plural, one {{price} al mes} other {{price} cada # meses}}',
  'pro.perYear':
    '{count, plural, one {{price} al año} other {{price} cada # años}}',
  'pro.trialThen':
    '{days, plural, one {# día gratis} other {# días gratis}}; después, {price}',
  'pro.startTrial': 'Probar gratis',
  'pro.subscribe': 'Suscribirse',
  'pro.restore': 'Restaurar compras',
  'pro.manage': 'Gestionar suscripción',
  'pro.unreachableTitle': 'No se ha podido conectar con la tienda',
  'pro.unreachable':
    'Comprueba tu conexión y tu cuenta de la tienda, y vuelve a intentarlo.',
  'pro.pending':
    'Tu compra está pendiente. Pro empezará en cuanto la tienda confirme el pago.',
  'pro.nothingToRestore':
    'Esta cuenta de la tienda no tiene ninguna suscripción Pro activa.',
  'pro.lapsed':
    'Pro ha terminado. Puedes seguir viendo y editando todo lo que anotaste, y todos tus avisos siguen llegando.',
  'pro.renewal':
    'El pago se carga a tu cuenta de la tienda, tras la prueba gratis si la hay. La suscripción se renueva automáticamente al precio indicado, salvo que la canceles en tu cuenta de la tienda al menos 24 horas antes de que acabe la prueba o el periodo.',
  'pro.privacyNote':
    'La tienda gestiona el pago. No recibimos ningún dato personal tuyo.',
  'pro.terms': 'Condiciones de uso',

  'profile.title': 'Perfil',
  'profile.forAgencies': 'Para agencias de embarque',
  'profile.forAgenciesNote':
    'Estos datos encabezan tu CV en PDF y no se usan para nada más.',
  'profile.badEmail':
    'Una dirección de correo lleva una @ y no tiene espacios.',

  'proState.none': 'Versión gratuita',
  'proState.trial': 'Tu prueba gratis está en curso',
  'proState.active': 'Pro está activo',
  'proState.expired': 'Pro ha terminado',

  'recovery.logbookTitle': 'No se han podido abrir tus datos',
  'recovery.deviceTitle':
    'No se han podido abrir los ajustes para este dispositivo',
  'recovery.unreadable':
    'El almacenamiento del dispositivo no ha respondido. No se ha cambiado nada. Vuelve a intentarlo o reinicia el dispositivo.',
  'recovery.corrupt':
    'Los datos guardados están dañados. No se ha cambiado nada.',
  'recovery.newerVersion':
    'Estos datos se guardaron con una versión más reciente de Dittybox. No se ha cambiado nada. Actualiza la app para abrirlos.',
  'recovery.reset': 'Restablecer estos ajustes',
  'recovery.resetNote':
    'Tus documentos, escaneos y contratos están intactos. Al restablecer solo se desactivan el bloqueo de la app, la sincronización y la actualización del calendario.',

  'reminders.channel': 'Avisos de caducidad',
  'reminders.expires':
    '{days, plural, =0 {Caduca hoy, {date}.} one {Caduca dentro de # día, el {date}.} other {Caduca dentro de # días, el {date}.}}',
  'reminders.noticeTitle': 'Abre Dittybox',
  'reminders.noticeBody':
    'Un documento requiere tu atención. Abre la app para verlo y seguir recibiendo tus avisos.',

  'report.title': 'CV marítimo',
  'report.preview': 'Vista previa',
  'report.asOf': 'Vigencia y días de mar a {date}',
  'report.contracts': 'Contratos',
  'report.vessels': 'Buques',
  'report.seaDays': 'Días de mar',
  'report.document': 'Documento',
  'report.number': 'Número',
  'report.issued': 'Expedición',
  'report.expires': 'Caducidad',
  'report.status': 'Estado',
  'report.vessel': 'Buque',
  'report.particulars': 'Características',
  'report.period': 'Periodo de embarque',
  'report.duration': 'Duración',
  'report.grossTonnage': '{value} GT',
  'report.deadweight': '{value} TPM',
  'report.power': '{value} kW',
  'report.currency': 'Moneda',
  'report.page': 'Página {page} de {pages}',
  'report.nothingYet': 'Aún no se han registrado documentos ni embarques.',

  'reportPreview.title': 'Vista previa',
  'reportPreview.making': 'Creando tu PDF…',
  'reportPreview.failedTitle': 'No se ha podido crear el PDF',
  'reportPreview.failed':
    'Comprueba que hay espacio libre en el dispositivo y vuelve a intentarlo.',
  'reportPreview.tooManyScansTitle': 'Demasiadas copias para un PDF',
  'reportPreview.tooManyScans':
    'Los escaneos elegidos suman {megabytes, number}\u00a0MB, y un informe admite hasta {limit, number}\u00a0MB para que quepa en un correo. Elige menos categorías.',
  'reportPreview.chooseCategories': 'Elegir categorías',
  'reportPreview.notShown':
    'El PDF se ha creado, pero no se puede mostrar aquí.',
  'reportPreview.summary':
    'CV en PDF de {name}, con estas secciones: {sections}',
  'reportPreview.share': 'Compartir',
  'reportPreview.previewOnly':
    'Esto es una vista previa. Con Pro compartes el PDF sin marca de agua.',

  'reportTab.title': 'Informe',
  'reportTab.heading': 'Tu trayectoria en PDF',
  'reportTab.pitch':
    'Un CV en A4 con tus certificados y embarques, listo para una agencia de embarque.',
  'reportTab.contact': 'Nombre y datos de contacto',
  'reportTab.contactMissing':
    'Añade un correo o un teléfono para que las agencias puedan localizarte',
  'reportTab.language': 'Idioma del informe',
  'reportTab.sections': 'Secciones',
  'reportTab.sectionsNote':
    'Tus notas y los documentos archivados nunca aparecen.',
  'reportTab.scanCategories': 'Copias que se incluyen',
  'reportTab.preview': 'Ver el PDF',

  'restore.title': 'Importar copia',
  'restore.introTitle': 'Elige una copia de seguridad',
  'restore.intro':
    'Dittybox comprueba todo el archivo y muestra lo que contiene. No cambia nada hasta que confirmes.',
  'restore.chooseFile': 'Elegir archivo',
  'restore.checking': 'Comprobando el archivo…',
  'restore.restoring': 'Restaurando…',
  'restore.invalid': 'No es una copia válida',
  'restore.empty': 'El archivo está vacío.',
  'restore.notUtf8':
    'El archivo no es texto UTF-8. Elige el archivo .json tal como lo exportó Dittybox.',
  'restore.notJson':
    'El archivo no es JSON. Elige el archivo .json que exportó Dittybox.',
  'restore.cutOff':
    'El archivo está incompleto o dañado. Vuelve a copiarlo o descargarlo.',
  'restore.otherFormat':
    'El archivo es JSON, pero no es una copia de Dittybox.',
  'restore.badValue': 'Falta un valor en el archivo o es incorrecto: {place}',
  'restore.tooMuchText':
    'Aparte de los escaneos, el archivo contiene más de {textLimit}\u00a0MB de datos.',
  'restore.scanTooLarge':
    'Un escaneo del archivo supera los {scanLimit}\u00a0MB.',
  'restore.updateTitle': 'Actualiza Dittybox primero',
  'restore.newerVersion':
    'Esta copia se hizo con una versión más reciente de Dittybox. Actualiza la app y vuelve a intentarlo.',
  'restore.failed': 'La copia no se ha restaurado',
  'restore.madeOn': 'Copia del {date}',
  'restore.owner': 'Nombre',
  'restore.documents': 'Documentos',
  'restore.contracts': 'Contratos',
  'restore.scans': 'Escaneos',
  'restore.merge': 'Combinar',
  'restore.mergeNote':
    'Añade lo que falta aquí. Si un registro está en ambos sitios, se queda el más reciente.',
  'restore.mergeTitle': '¿Combinar y eliminar?',
  'restore.mergeMessage':
    'Según esta copia, algunos de tus registros se eliminaron después. Al combinar, también se eliminarán aquí.',
  'restore.replace': 'Reemplazar todo',
  'restore.replaceNote':
    'Deja en este dispositivo exactamente lo que contiene la copia.',
  'restore.replaceTitle': '¿Reemplazar todo?',
  'restore.replaceMessage':
    'Se perderán los registros de este dispositivo que no estén en la copia.',
  'restore.replaceSyncedMessage':
    'La sincronización está activada, así que también se reemplazarán los registros de tus otros dispositivos. Lo que no esté en la copia se perderá en todos.',
  'restore.restored': 'Copia restaurada',
  'restore.added': 'Añadidos',
  'restore.updated': 'Actualizados',
  'restore.skipped': 'Omitidos',
  'restore.removed': 'Eliminados',
  'restore.skippedNote':
    'Un registro se omite si este dispositivo tiene la misma versión o una más reciente, o si lo eliminó después.',
  'restore.done': 'Listo',

  'rules.daysBefore':
    '{days, plural, =0 {El mismo día} one {# día antes} other {# días antes}}',
  'rules.remove': 'Quitar el aviso: {rule}',
  'rules.addReminder': 'Añadir aviso',
  'rules.add': 'Añadir',
  'rules.days': 'Días antes de caducar',
  'rules.outOfRange': 'Escribe un número entero de 0 a {max}.',
  'rules.duplicate': 'Ya hay un aviso ese día.',

  'scan.title': 'Escanear',
  'scan.help':
    'Coloca la página plana, con buena luz, y haz que llene el encuadre.',
  'scan.latinOnly': 'Solo se lee el alfabeto latino.',
  'scan.takePhoto': 'Hacer foto',
  'scan.fromLibrary': 'Elegir foto',
  'scan.enterByHand': 'Escribir a mano',
  'scan.starting': 'Iniciando la cámara…',
  'scan.reading': 'Leyendo la página…',
  'scan.deniedTitle': 'Sin acceso a la cámara',
  'scan.denied':
    'Permite que Dittybox use la cámara en los ajustes del sistema o continúa sin ella.',
  'scan.absentTitle': 'No hay cámara disponible',
  'scan.absent': 'Elige una foto que ya tengas o continúa sin foto.',
  'scan.libraryDenied': 'Dittybox no tiene acceso a tus fotos.',
  'scan.reviewTitle': 'Revisar datos',
  'scan.use': 'Usar',
  'scan.review':
    'Los datos resaltados se han leído de la página. Compáralos con el original, sobre todo la fecha de caducidad.',
  'scan.otherDates': 'Fechas de la página: {label}',
  'scan.retake': 'Repetir',

  'seaTime.title': 'Días de mar',
  'seaTime.emptyTitle': 'Aún no hay embarques',
  'seaTime.empty':
    'Anota cada contrato y Dittybox sumará tus días de mar y tus ingresos.',
  'seaTime.logFirst': 'Anota tu primer contrato',
  'seaTime.add': 'Añadir contrato',
  'seaTime.year': 'Año',
  'seaTime.allYears': 'Todos los años',
  'seaTime.totalDays': 'Total de días de mar',
  'seaTime.daysThisYear': 'Días este año',
  'seaTime.daysInYear': 'Días de mar en {year}',
  'seaTime.breakdown': 'Desglose y revalidación',
  'seaTime.earningsForTax': 'Ingresos a declarar',
  'seaTime.percent': '{percent, number}\u00a0%',
  'seaTime.progress': 'Avance',
  'seaTime.overdue':
    'El contrato en {vessel} debía terminar el {date}. ¿Has desembarcado?',
  'seaTime.overtaken':
    '{vessel} no tiene fecha de desembarque, pero ya ha empezado un contrato posterior. ¿Has desembarcado?',
  'seaTime.enterSignOff': 'Anotar el desembarque',

  'section.summary': 'Experiencia',
  'section.documents': 'Certificados y documentos',
  'section.timeline': 'Cronología de buques',
  'section.seaService': 'Embarques',
  'section.earnings': 'Ingresos',
  'section.scans': 'Copias de documentos',

  'settings.title': 'Ajustes',
  'settings.profile': 'Perfil',
  'settings.pro': 'Dittybox Pro',
  'settings.preferences': 'Preferencias',
  'settings.defaultReminders': 'Avisos por defecto',
  'settings.reminderDays': 'Días antes de caducar: {days}',
  'settings.noReminders': 'Ninguno',
  'settings.thisDevice': 'Este dispositivo',
  'settings.lock': 'Bloqueo de la app',
  'settings.lockDetail':
    'Cara, huella o código al abrir y tras un minuto fuera de la app',
  'settings.lockFailed': 'No se ha reconocido, así que el bloqueo no cambia.',
  'settings.calendar': 'Calendario',
  'settings.calendarUnset': 'Elige dónde van las fechas de caducidad',
  'settings.sync': 'Sincronizar con iCloud',
  'settings.syncOff': 'Los mismos datos en tu iPhone y tu iPad',
  'settings.syncNeedsPro': 'Requiere Pro',
  'settings.syncedAt': 'Última sincronización: {date}, {time}',
  'settings.signedOut':
    'Inicia sesión en iCloud y activa iCloud Drive en los ajustes del sistema.',
  'settings.full': 'Tu almacenamiento de iCloud está lleno.',
  'settings.unreachable':
    'Esperando a iCloud. Tus cambios están a salvo en este dispositivo.',
  'settings.deviceFull':
    'Este dispositivo no tiene espacio para los cambios de iCloud.',
  'settings.backup': 'Copia de seguridad',
  'settings.backupNote':
    'Un solo archivo con todo lo que has anotado, escaneos incluidos. Guarda una copia fuera de este dispositivo.',
  'settings.export': 'Exportar copia',
  'settings.lastBackup': 'Última copia: {date}',
  'settings.noBackup': 'Aún no hay copia',
  'settings.exporting': 'Creando la copia…',
  'settings.exported': 'Copia guardada',
  'settings.exportFailedTitle': 'La copia no se ha guardado',
  'settings.exportFailed':
    'Comprueba que hay espacio libre aquí y donde la guardas, y vuelve a intentarlo.',
  'settings.import': 'Importar copia',
  'settings.version': 'Versión {version}',

  'statement.fileName': 'Ingresos {year}',
  'statement.vessel': 'Buque',
  'statement.imo': 'OMI',
  'statement.flag': 'Bandera',
  'statement.from': 'Desde',
  'statement.to': 'Hasta',
  'statement.days': 'Días',
  'statement.currency': 'Moneda',

  'status.expired': 'Caducado',
  'status.expiring': 'Por caducar',
  'status.valid': 'Vigente',
  'status.noExpiry': 'Sin caducidad',

  'terms.days': '{days, plural, one {# día} other {# días}}',
  'terms.months': '{months, plural, one {# mes} other {# meses}}',
  'terms.nationality': 'Nacionalidad',
  'terms.rank': 'Cargo',
  'terms.dateOfBirth': 'Fecha de nacimiento',
  'terms.email': 'Correo',
  'terms.phone': 'Teléfono',
  'terms.nearestAirport': 'Aeropuerto más cercano',
  'terms.availableFrom': 'Disponible desde',
  'terms.totalSeaTime': 'Tiempo total de embarque',
  'terms.byRank': 'Por cargo',
  'terms.byVesselType': 'Por tipo de buque',
  'terms.notStated': 'Sin indicar',
  'terms.onBoard': 'A bordo',
  'terms.planned': 'Previsto',
  'terms.earned': 'Devengado',
  'terms.paid': 'Cobrado',
  'terms.unpaid': 'Pendiente',
  'terms.earningsFormula':
    'Estimación: salario mensual × días de mar ÷ 30. Las monedas nunca se convierten.',

  'wrapper.saveFailedTitle': 'Tu último cambio no se ha guardado',
  'wrapper.saveFailed':
    'Sin cerrar Dittybox, libera espacio en este dispositivo y vuelve a intentarlo.',
  'wrapper.locked': 'Dittybox está bloqueada',
  'wrapper.lockedHint':
    'Usa tu cara, tu huella o el código del dispositivo para abrirla.',
  'wrapper.unlock': 'Desbloquear',
  'wrapper.unlockFailed': 'No se ha reconocido.',
  'wrapper.crashTitle': 'No se ha podido mostrar esta pantalla',
  'wrapper.crash':
    'Tus datos están a salvo. Inténtalo de nuevo o vuelve atrás.',
  'wrapper.goBack': 'Volver',
};
